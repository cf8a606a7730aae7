import { once } from "es-toolkit";
import { uploadPhoto } from "../../support/photos";
import { seededChance } from "./chance";
import { checkInvariants } from "./invariants";
import { jobRunner } from "./jobs";
import { overBadLine } from "./provider";
import { readPools } from "./snapshot";
import { after, byId, DAY } from "./terms";

const FIRST_DAY = new Date("2030-01-01");

/** One club and all around it. The server's clock, draws and provider now follow the seed. */
export async function createWorld(server, seed) {
  const chance = seededChance(seed);
  const world = {
    server,
    chance,
    jobs: jobRunner(server.context),
    now: after(FIRST_DAY, chance.below(4 * 365 * DAY)),
    troubleRate: chance.pick([0, 0.05, 0.15]),
    isModest: chance.happens(0.4),
    renews: chance.happens(0.3),
    people: [],
    pools: [],
    inviteCodes: new Map(),
    /** The pools whose deadlines the server has had to look at in this step. */
    caughtUpIds: new Set(),
    trail: [],

    note: (event) => world.trail.push({ at: world.now, event }),
    person: (userId) => byId(world.people, userId),
    bankAnswers: (userId, outcome) =>
      server.payments.setOutcome(outcome, world.person(userId).email),
    moveClockTo(instant) {
      world.now = instant;
    },

    async signUp() {
      const person = await server.signUp(`Person ${world.people.length}`);
      world.people.push({ ...person, photo: once(() => uploadPhoto(person)) });
      return person;
    },

    async follow({ id, organizerId }) {
      const { code } = await world.person(organizerId).createInvite({ id, uses: 100 });
      world.inviteCodes.set(id, code);
    },

    /** Reads what is stored now, and holds it against the rules and against the last reading. */
    async check(step) {
      const { pools: earlierPools, now, caughtUpIds } = world;
      const [pools, movements] = await Promise.all([
        readPools(server.db, [...world.inviteCodes.keys()]),
        server.payments.movements(),
        world.jobs.fetchNew(),
      ]);
      world.pools = pools;
      checkInvariants({ pools, earlierPools, movements, now, step, caughtUpIds });
      caughtUpIds.clear();
    },
  };

  await server.payments.reset();
  await world.jobs.discardQueued();
  // A lifetime that failed has left its pools running, and their jobs would be taken for ours.
  await server.db.run("UPDATE pools SET next_due_at = NULL WHERE next_due_at IS NOT NULL");
  Object.assign(server.context, {
    clock: { now: () => world.now },
    randomBelow: chance.below,
    payments: overBadLine(server.payments, world),
  });
  return world;
}
