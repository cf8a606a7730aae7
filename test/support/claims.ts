import { uploadPhoto } from "./photos";
import { activePool, payForItem } from "./pools";

/** Files a claim for 200.00, or what cover is left, on the claimant's first item. */
export async function fileClaim(claimant, pool, details = {}) {
  const { items } = await claimant.getClaimOptions({ id: pool.id });
  const item = items.find(({ id }) => id === details.itemId) ?? items[0];
  return claimant.fileClaim({
    id: pool.id,
    itemId: item?.id,
    incidentDate: item?.earliestDate,
    type: "damage",
    description: "It slid off the music stand during rehearsal.",
    amountRequested: Math.min(20_000, item?.coverLeft ?? Infinity),
    photoUrls: details.photoUrls ?? [await uploadPhoto(claimant)],
    ...details,
  });
}

/** Those of the people who sit on the claim's jury, which only they themselves can tell. */
export async function jurorsOf(claim, people) {
  const views = await Promise.all(people.map((person) => person.getClaim({ id: claim.id })));
  return people.filter((_, place) => views[place].myRole === "juror");
}

/** Has the jurors vote alike, one after another. Gives the claim as the last of them sees it. */
export async function vote(claim, jurors, decision, details = {}) {
  let latest;
  for (const juror of jurors) {
    const reason = "I went through the photos and the account.";
    latest = await juror.castVote({ id: claim.id, decision, reason, ...details });
  }
  return latest;
}

/** Has a bare majority of the claim's jury, found among the people, decide it. */
export async function decideByJury(claim, people, decision = "approve") {
  const jurors = await jurorsOf(claim, people);
  return vote(claim, jurors.slice(0, Math.floor(jurors.length / 2) + 1), decision);
}

/** The kinds of news about the claim in a person's feed, oldest first. */
export async function newsAbout(claim, person) {
  const { items } = await person.listActivity();
  return items
    .filter(({ path }) => path === `claims/${claim.id}`)
    .map(({ type }) => type)
    .reverse();
}

/** A failed payment keeps a member out of every draw, and leaves their paid items covered. */
export async function keepOffJuries(server, member, pool) {
  await server.payments.setOutcome("failed", member.email);
  await payForItem(member, pool, { name: "Spare" });
  await server.payments.setOutcome("active", member.email);
}

/** A claim in a pool with that many possible jurors. */
export async function claimBefore(server, eligible, { byOrganizer = false } = {}) {
  const { pool, organizer, members } = await activePool(server, {
    size: Math.max(5, eligible + 1),
  });
  for (const member of members.slice(eligible + 1)) await keepOffJuries(server, member, pool);
  const claimant = byOrganizer ? organizer : members[1];
  const claim = await fileClaim(claimant, pool);
  const jurors = await jurorsOf(claim, members);
  const current = () => claimant.getClaim({ id: claim.id });
  return { pool, organizer, members, claimant, claim, jurors, current };
}
