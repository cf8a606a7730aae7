import { assert } from "vitest";
import { ApiFailure } from "../../support/client";
import { courtSteps } from "./steps/court";
import { memberSteps } from "./steps/members";
import { organizerSteps } from "./steps/organizer";
import { runCalendarJob, runWaitingJobs, surroundingSteps } from "./steps/surroundings";
import { after, DAY, isLive, MINUTE, where } from "./terms";
import { createWorld } from "./world";

/**
 * A step has a weight for each stage of a pool, lists what it could be done to (`among`, by default
 * the pool), and is taken on one of those. Many are refused, as they should be.
 */
export const STEPS = { ...memberSteps, ...organizerSteps, ...courtSteps, ...surroundingSteps };

const MOST_STEPS = 250;
const STEPS_AFTER_THE_END = 6;
const ROUNDS_TO_SETTLE = 10;

// A renewal needs most of the steps to fill before the period that it follows is over.
const ATTENTION = { forming: 100, active: 10, closing: 10, finished: 1 };

const TARIFFS = [
  { weight: 8, periodMonths: 12, lossRate: 0.8, minMembers: 5 },
  { weight: 4, periodMonths: 12, lossRate: 0.666667, minMembers: 6 },
  { weight: 3, periodMonths: 12, lossRate: 0.43, minMembers: 10 },
  { weight: 3, periodMonths: 6, lossRate: 0.97, minMembers: 9 },
  { weight: 1, periodMonths: 3, lossRate: 1, minMembers: 16 },
];
const CAPS = [
  { currency: "EUR", coverCap: 1000 },
  { currency: "EUR", coverCap: 100_000 },
  { currency: "JPY", coverCap: 5000 },
  { currency: "KWD", coverCap: 5_000_000 },
];
const TIME_ZONES = ["UTC", "Europe/Berlin", "Pacific/Auckland", "America/Los_Angeles"];

async function foundClub(world) {
  const { chance } = world;
  const { periodMonths, lossRate, minMembers } = chance.pickByWeight(TARIFFS, (t) => t.weight);
  await world.server.setLossRate("other", lossRate);
  const organizer = await world.signUp();
  const pool = await organizer.createPool({
    ...chance.pick(CAPS),
    name: "Simulated club",
    category: "other",
    periodMonths,
    timeZone: chance.pick(TIME_ZONES),
    targetMembers: chance.happens(0.25) ? minMembers + 2 : null,
  });
  assert.strictEqual(pool.minMembers, minMembers);
  await world.follow(pool);
  await world.check();
}

const stageOf = (pool) => (isLive(pool) ? pool.status : "finished");

function chooseStep(world) {
  const pool = world.chance.pickByWeight(world.pools, (each) => ATTENTION[stageOf(each)]);
  const stage = stageOf(pool);
  const options = Object.entries(STEPS)
    .filter(([, { weights }]) => weights[stage])
    .map(([name, step]) => ({ ...step, name, subjects: step.among?.(pool, world) ?? [pool] }))
    .filter(({ subjects }) => subjects.length > 0);
  const step = world.chance.pickByWeight(options, ({ weights }) => weights[stage]);
  return { ...step, pool, subject: world.chance.pick(step.subjects) };
}

const isRefusal = (error) =>
  error instanceof ApiFailure && error.status < 500 && error.code !== "invalid_input";

// A payment that turns out to have failed may end the membership that its reply would have shown.
const mayHaveLapsed = ({ route, code }) => route === "pay" && code === "access_denied";

async function takeStep(world) {
  const { name, take, pool, subject } = chooseStep(world);
  const { pools: earlierPools, now: begunAt } = world;
  let refusal;
  try {
    await take(world, pool, subject);
    if (!(name in surroundingSteps)) world.caughtUpIds.add(pool.id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    refusal = error;
  } finally {
    world.note(refusal ? `${name}, refused: ${refusal.code}` : name);
  }

  await world.check(name);
  if (refusal && !mayHaveLapsed(refusal)) {
    assert.deepEqual(world.pools, earlierPools, "A refused request changed something");
  }
  // After a jump, the next step happens at the very instant that was jumped to.
  if (world.now === begunAt) world.moveClockTo(after(world.now, MINUTE));
}

/** Lets a few steps happen in the middle of another. */
async function interrupt(world) {
  await world.check();
  world.isInterrupted = true;
  for (let left = 1 + world.chance.below(3); left > 0; left--) await takeStep(world);
  world.isInterrupted = false;
}

/** Years pass, the line and the banks behave, and payees retry what failed. */
async function letAllSettle(world) {
  world.note("all settles");
  world.troubleRate = 0;
  world.moveClockTo(after(world.now, 3 * 365 * DAY));
  await world.server.payments.setOutcome("active");
  await runCalendarJob(world);
  await world.check();

  const unpaid = () => world.pools.flatMap((pool) => pool.transfers).filter((t) => !t.paidAt);
  for (let round = 0; world.jobs.waiting.length + unpaid().length > 0; round++) {
    assert.ok(round < ROUNDS_TO_SETTLE, "Some money never arrives");
    await runWaitingJobs(world);
    for (const { id, userId } of where(unpaid(), { status: "failed" })) {
      await world.person(userId).createMandate();
      await world.person(userId).retryTransfer({ id });
    }
    await world.check();
  }
  for (const pool of world.pools) {
    assert.ok(!isLive(pool), "A pool never ends");
    assert.deepEqual(where(pool.charges, { status: "pending" }), [], "A charge never ends");
  }
}

const tell = (trail) => trail.map(({ at, event }) => `${at.toISOString()}  ${event}`).join("\n");

/** Lives through a pool and its renewals. Gives the pools as they end, and all that happened. */
export async function liveThrough(server, seed) {
  const world = await createWorld(server, seed);
  world.interrupt = () => interrupt(world);
  try {
    await foundClub(world);
    for (let steps = 0, idle = 0; steps < MOST_STEPS && idle < STEPS_AFTER_THE_END; steps++) {
      await takeStep(world);
      idle = world.pools.some(isLive) ? 0 : idle + 1;
    }
    await letAllSettle(world);
  } catch (cause) {
    const replay = `SEEDS=${seed} npx vitest run simulation`;
    const story = tell(world.trail.slice(-15));
    throw new Error(`${cause.message}\nLast steps:\n${story}\nReplay: ${replay}`, { cause });
  }
  return { pools: world.pools, trail: world.trail };
}
