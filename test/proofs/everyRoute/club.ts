import { memoize, range } from "es-toolkit";
import { fileClaim, keepOffJuries } from "../../support/claims";
import { uploadPhoto } from "../../support/photos";
import { addItem, poolDetails } from "../../support/pools";

const RATE_FOR_A_MINIMUM_OF_SIX = 0.7;
const SPARE_ITEMS = 10;

/**
 * The owner wrote the post, registered the item or filed the claim that a request names.
 * `removed` and `deleted` were members once. `stranger` and `removed` organize pools of their own.
 */
export const ROLES = [
  "anonymous",
  "deleted",
  "stranger",
  "removed",
  "member",
  "juror",
  "owner",
  "organizer",
];

/** One person for each role, and new pools, items and claims in which each has just that role. */
export async function foundClub(server) {
  await server.setLossRate(poolDetails().category, RATE_FOR_A_MINIMUM_OF_SIX);
  const [organizer, owner, member, removed, deleted, stranger, ...jury] = await Promise.all(
    ["Olga", "Ana", "Ben", "Rolf", "Dora", "Sam", "Jo", "Jil", "Jan"].map((name) =>
      server.signUp(name, { verified: true }),
    ),
  );
  const members = [organizer, owner, member, ...jury];
  const photosOf = memoize(async (person) => [await uploadPhoto(person)]);
  const newItem = async (person, pool) =>
    addItem(person, pool, { photoUrls: await photosOf(person) });
  const unclaimedItems = [];

  async function formingPool({ payers = [], ...details } = {}) {
    const { id } = await organizer.createPool(poolDetails(details));
    const { code } = await organizer.createInvite({ id, uses: 10_000 });
    for (const person of [removed, ...members.slice(1)]) await person.joinPool({ code });
    await organizer.removeMember({ id, userId: removed.id });
    const items = [];
    for (const person of payers) items.push(await newItem(person, { id }));
    for (const person of new Set(payers)) await person.pay({ id });
    return { id, code, items };
  }

  async function activePool(spareItems = 0) {
    const pool = await formingPool({ payers: [...members, ...range(spareItems).map(() => owner)] });
    for (const person of [organizer, member]) await keepOffJuries(server, person, pool);
    return pool;
  }

  async function coveredItem(person) {
    const isTheirs = (item) => item.ownerId === person.id;
    if (!unclaimedItems.some(isTheirs))
      unclaimedItems.push(...(await activePool(SPARE_ITEMS)).items);
    return unclaimedItems.splice(unclaimedItems.findIndex(isTheirs), 1)[0];
  }

  async function openClaim() {
    const { id: itemId, poolId } = await coveredItem(owner);
    return fileClaim(owner, { id: poolId }, { itemId, photoUrls: await photosOf(owner) });
  }

  const forming = await formingPool({ payers: [owner] });
  await deleted.joinPool({ code: forming.code });
  await deleted.deleteMe({ password: deleted.password });
  for (const person of [stranger, removed]) await person.createPool(poolDetails());

  const { anonymous } = server;
  return {
    server,
    people: { anonymous, deleted, stranger, removed, member, juror: jury[0], owner, organizer },
    members,
    jury,
    /** These three stay as they are. A request that uses something up takes a new one. */
    forming,
    item: forming.items[0],
    claim: await openClaim(),
    photosOf,
    newItem,
    formingPool,
    activePool,
    coveredItem,
    openClaim,
  };
}
