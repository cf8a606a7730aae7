import { after, byId, DAY, dayIn, isOpen, juryOf, where } from "../terms";

const reason = "That is how the case looks to me.";

const someDecision = ({ chance }) => (chance.happens(0.55) ? "approve" : "deny");

const emptySeats = (claims) =>
  claims.flatMap((claim) =>
    where(juryOf(claim), { decision: null })
      .filter((seat) => seat.userId)
      .map((seat) => ({ ...seat, id: claim.id })),
  );

const awaitedVotes = (pool) => emptySeats(where(pool.claims, { status: "in_review" }));

const vote = (world, _pool, { id, userId }) =>
  world.person(userId).castVote({ id, decision: someDecision(world), reason });

/** Mostly the latest day that is covered, and otherwise one on or just beyond an edge. */
function someDate({ chance, now }, pool, item) {
  const latest = now < pool.endAt ? now : pool.endAt;
  const edges = [item.coveredFrom, after(item.coveredFrom, -DAY), after(latest, DAY)];
  return dayIn(pool.timeZone, chance.happens(0.75) ? latest : chance.pick(edges));
}

async function fileClaim(world, pool, item) {
  const { chance } = world;
  const owner = world.person(item.ownerId);
  await owner.fileClaim({
    id: pool.id,
    itemId: item.id,
    incidentDate: someDate(world, pool, item),
    type: chance.pick(["loss", "theft", "damage", "damage"]),
    description: "It happened on the way home from rehearsal.",
    amountRequested: chance.pick([item.declaredValue, 1 + chance.below(item.declaredValue)]),
    photoUrls: [await owner.photo()],
  });
}

const coveredItems = (pool) => pool.items.filter((item) => item.coveredFrom && item.name);
const wasClaimed = (pool, item) => where(pool.claims, { itemId: item.id }).length > 0;

export const courtSteps = {
  "file a claim": {
    weights: { active: 10, closing: 4, finished: 0.5 },
    among: coveredItems,
    take: fileClaim,
  },
  "file a large claim": {
    weights: { active: 12, closing: 6 },
    among: (pool) =>
      where(coveredItems(pool), { declaredValue: pool.coverCap }).filter(
        (item) => !wasClaimed(pool, item),
      ),
    take: fileClaim,
  },
  "file again": {
    weights: { active: 8, closing: 4 },
    among: (pool) =>
      pool.claims.filter((claim) => !isOpen(claim)).map(({ itemId }) => byId(pool.items, itemId)),
    take: fileClaim,
  },
  vote: { weights: { active: 70, closing: 50 }, among: awaitedVotes, take: vote },
  "vote after the end": {
    weights: { active: 1, closing: 1 },
    among: (pool) => emptySeats(pool.claims.filter((claim) => claim.status !== "in_review")),
    take: vote,
  },
  "stand aside": {
    weights: { active: 12, closing: 8 },
    among: awaitedVotes,
    take: (world, _pool, { id, userId }) => world.person(userId).standAside({ id, reason }),
  },
  withdraw: {
    weights: { active: 5, closing: 2 },
    among: (pool) => pool.claims.filter(isOpen),
    take: (world, _pool, { id, claimantId }) =>
      world.person(claimantId).withdrawClaim({ id, reason }),
  },
  appeal: {
    weights: { active: 15, closing: 10 },
    among: (pool, { now }) =>
      where(pool.claims, { status: "denied" }).filter(
        (claim) => now < after(claim.decidedAt, 10 * DAY),
      ),
    take: (world, _pool, { id, claimantId }) =>
      world.person(claimantId).appealClaim({ id, reason }),
  },
  decide: {
    weights: { active: 6, closing: 6 },
    among: (pool) => where(pool.claims, { status: "escalated" }),
    take: (world, pool, { id }) =>
      world.person(pool.organizerId).decideClaim({ id, decision: someDecision(world), reason }),
  },
};
