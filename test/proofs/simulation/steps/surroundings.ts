import { minBy } from "es-toolkit";
import { lifecycleJobs } from "../../../../backend/src/features/lifecycle/jobs";
import { after, DAY, HOUR, isLive, isOpen, where } from "../terms";

const always = (weight) => ({ forming: weight, active: weight, closing: weight, finished: weight });

const deadlinesOf = (pool) =>
  pool.startAt
    ? [
        after(pool.startAt, 14 * DAY),
        pool.endAt,
        after(pool.endAt, 14 * DAY),
        ...pool.claims
          .filter(isOpen)
          .flatMap(({ escalatedAt, voteDeadline }) =>
            escalatedAt
              ? after(escalatedAt, 14 * DAY)
              : [voteDeadline, after(voteDeadline, 2 * DAY)],
          ),
      ]
    : [pool.formingDeadline];

function nextDeadline(_pool, { pools, now }) {
  const ahead = pools
    .filter(isLive)
    .flatMap(deadlinesOf)
    .filter((deadline) => deadline > now);
  return ahead.length > 0 ? [minBy(ahead, Number)] : [];
}

export async function runCalendarJob({ server, pools, caughtUpIds }) {
  for (const job of lifecycleJobs) await job.run(server.context);
  for (const { id } of pools) caughtUpIds.add(id);
}

export async function runWaitingJobs({ jobs }) {
  for (const job of [...jobs.waiting]) await jobs.run(job);
}

/** What happens around a pool. None of it has to make the server look at the pool's deadlines. */
export const surroundingSteps = {
  "hours pass": {
    weights: { forming: 4, active: 5, closing: 10, finished: 2 },
    take: (world) => world.moveClockTo(after(world.now, world.chance.below(100 * HOUR))),
  },
  "a deadline comes": {
    weights: { forming: 0.3, active: 6, closing: 10 },
    among: nextDeadline,
    take: (world, _pool, deadline) =>
      world.moveClockTo(after(deadline, world.chance.pick([-1, 0, 0, 1]))),
  },
  "the period's end draws near": {
    weights: { active: 3 },
    among: (pool, { now }) => (after(now, 20 * DAY) < pool.endAt ? [pool] : []),
    take: (world, pool) => world.moveClockTo(after(pool.endAt, -world.chance.below(20 * DAY))),
  },
  "weeks pass": {
    weights: { forming: 0.15, active: 1, closing: 2, finished: 1 },
    take: (world) => world.moveClockTo(after(world.now, world.chance.below(60 * DAY))),
  },
  "the calendar job runs": {
    weights: { forming: 15, active: 15, closing: 15 },
    among: (pool, { now }) => (pool.nextDueAt <= now ? [pool] : []),
    take: runCalendarJob,
  },
  "all payment jobs run": {
    weights: always(10),
    among: (_pool, { jobs }) => jobs.waiting,
    take: runWaitingJobs,
  },
  "a payment job is slow": {
    weights: always(6),
    among: (_pool, { jobs, isInterrupted }) => (isInterrupted ? [] : jobs.waiting),
    async take(world, _pool, job) {
      world.meanwhile = world.interrupt;
      await world.jobs.run(job);
      world.meanwhile = undefined;
    },
  },
  "a bank decides": {
    weights: always(6),
    among: (pool) => where([...pool.charges, ...pool.transfers], { status: "pending" }),
    take: (world, _pool, { userId }) =>
      world.bankAnswers(userId, world.chance.pick(["active", "active", "failed"])),
  },
  "a bank turns difficult": {
    weights: { forming: 1, active: 2, closing: 4, finished: 2 },
    among: (pool) => pool.members,
    take: (world, _pool, { userId }) =>
      world.bankAnswers(userId, world.chance.pick(["pending", "failed"])),
  },
  "revoke a mandate": {
    weights: { forming: 0.7, active: 0.7, closing: 0.7 },
    among: (pool) => where(pool.members, { paymentStatus: "paid" }),
    async take(world, _pool, { userId }) {
      const { mandateId } = await world.person(userId).getMe();
      await world.server.payments.decideMandate(mandateId, "failed");
    },
  },
  "replace a mandate": {
    weights: { forming: 0.7, active: 0.7, closing: 0.7 },
    among: (pool) => pool.members,
    take: (world, _pool, { userId }) => world.person(userId).createMandate(),
  },
  "check on a payment": {
    weights: always(4),
    among: (pool) => where(pool.charges, { status: "pending" }),
    take: (world, _pool, { userId }) => world.person(userId).checkPayments(),
  },
  "retry a transfer": {
    weights: always(4),
    among: (pool) => pool.transfers.filter((transfer) => transfer.status !== "paid"),
    take: (world, _pool, { id, userId }) => world.person(userId).retryTransfer({ id }),
  },
};
