import { isLive, itemsOf, where } from "../terms";

const SPARE_MEMBERS = 2;

const othersIn = (pool) => pool.members.filter(({ userId }) => userId !== pool.organizerId);
const owing = (pool) => pool.items.filter((item) => item.amountDue > 0 && !item.chargeId);

/** In a modest club, one item at the cap is worth more than the whole fund. */
function someValue({ chance, isModest }, { coverCap }) {
  if (chance.happens(0.15)) return coverCap;
  return 1 + chance.below(isModest ? coverCap / 50 : coverCap * 1.05);
}

async function addItem(world, pool, { userId }) {
  const owner = world.person(userId);
  await owner.addItem({
    id: pool.id,
    name: `Item ${world.trail.length}`,
    declaredValue: someValue(world, pool),
    photoUrls: [await owner.photo()],
  });
}

export const memberSteps = {
  join: {
    weights: { forming: 30, active: 0.5, finished: 1 },
    among: (pool) =>
      pool.members.length < (pool.targetMembers ?? pool.minMembers) + SPARE_MEMBERS ? [pool] : [],
    async take(world, pool) {
      const outside = world.people.filter(({ id }) => !where(pool.members, { userId: id }).length);
      const returns = outside.length > 0 && world.chance.happens(0.25);
      const person = returns ? world.chance.pick(outside) : await world.signUp();
      await person.joinPool({ code: world.inviteCodes.get(pool.id) });
    },
  },
  "add a first item": {
    weights: { forming: 40, active: 4 },
    among: (pool) => pool.members.filter((member) => itemsOf(pool, member).length === 0),
    take: addItem,
  },
  "add another item": {
    weights: { forming: 3, active: 3, closing: 0.5 },
    among: (pool) => pool.members,
    take: addItem,
  },
  pay: {
    weights: { forming: 45, active: 10, closing: 1, finished: 1 },
    among: owing,
    async take(world, pool, item) {
      const outcome = world.chance.happens(0.22)
        ? world.chance.pick(["pending", "failed"])
        : "active";
      await world.bankAnswers(item.ownerId, outcome);
      await world.person(item.ownerId).pay({ id: pool.id });
    },
  },
  "change a value": {
    weights: { forming: 8, active: 0.5 },
    among: (pool) => pool.items,
    async take(world, pool, { id, ownerId }) {
      if (world.chance.happens(0.3)) {
        await world.bankAnswers(ownerId, world.chance.pick(["pending", "failed"]));
      }
      await world.person(ownerId).updateItem({ id, declaredValue: someValue(world, pool) });
    },
  },
  "delete an item": {
    weights: { forming: 3, active: 1.5, closing: 1, finished: 1 },
    among: (pool) => pool.items.filter((item) => isLive(pool) || !item.paidAt),
    take: (world, _pool, { id, ownerId }) => world.person(ownerId).deleteItem({ id }),
  },
  leave: {
    weights: { forming: 2, active: 0.3 },
    among: (pool) => pool.members,
    take: (world, { id }, { userId }) => world.person(userId).leavePool({ id }),
  },
  "remove a member": {
    weights: { forming: 1.5, active: 0.3 },
    among: othersIn,
    take: (world, { id, organizerId }, { userId }) =>
      world.person(organizerId).removeMember({ id, userId }),
  },
  "delete an account": {
    weights: { forming: 1, active: 0.5, closing: 0.5, finished: 5 },
    among: (pool) => othersIn(pool).filter((member) => !member.deletedAt),
    async take(world, _pool, { userId }) {
      const person = world.person(userId);
      await person.deleteMe({ password: person.password });
    },
  },
  "open an overdue pool": {
    weights: { forming: 25, active: 20, closing: 20 },
    among: (pool, { now }) => (pool.nextDueAt <= now ? [pool] : []),
    take: (world, { id, organizerId }) => world.person(organizerId).getPool({ id }),
  },
};
