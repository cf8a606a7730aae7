import { after, DAY } from "../terms";

const MOST_POOLS = 3;

const act = (endpoint) => (world, pool) =>
  world.person(pool.organizerId)[endpoint]({ id: pool.id });

export const organizerSteps = {
  start: {
    weights: { forming: 8 },
    among: (pool) => (pool.paidMembers >= pool.minMembers - 1 ? [pool] : []),
    take: act("startPool"),
  },
  cancel: {
    weights: { forming: 0.25, active: 0.2, finished: 0.5 },
    take: act("cancelPool"),
  },
  "end early": {
    weights: { active: 2.5, closing: 0.3 },
    among: (pool) => (pool.claims.length <= 1 ? [pool] : []),
    take: act("endPoolEarly"),
  },
  "hand over": {
    weights: { forming: 1, active: 1.5, closing: 1 },
    among: (pool) => pool.members,
    take: (world, { id, organizerId }, { userId }) =>
      world.person(organizerId).handOverPool({ id, userId }),
  },
  renew: {
    weights: { active: 60, closing: 10, finished: 30 },
    among(pool, { now, pools, renews }) {
      const isNearItsEnd = !pool.endAt || pool.endAt < after(now, 35 * DAY);
      const isLatest = pool === pools.at(-1) && pools.length < MOST_POOLS;
      return renews && isNearItsEnd && isLatest ? [pool] : [];
    },
    async take(world, pool) {
      await world.follow(await act("renewPool")(world, pool));
      world.renews = world.chance.happens(0.25);
    },
  },
};
