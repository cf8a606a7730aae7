import { minMembersFor, toPpm } from "@rainpot/rules";
import { uploadPhoto } from "./photos";

const NAMES = ["Olga", "Ana", "Ben", "Cem", "Dara", "Eli", "Finn", "Gus", "Hana", "Ivo"];
const SPARE_INVITE_USES = 100;

/** The roundest loss rate that gives this minimum: over 12 months, 0.8 for 5 and 0.7 for 6. */
const lossRateFor = (size, periodMonths) =>
  [10, 100, 1_000_000]
    .map((steps) => Math.ceil((48 * steps) / (size * periodMonths)) / steps)
    .find((rate) => minMembersFor({ lossRatePpm: toPpm(rate), periodMonths }) === size);

export const poolDetails = (details = {}) => ({
  name: "Brass band",
  category: "instruments",
  coverCap: 100_000,
  periodMonths: 12,
  currency: "EUR",
  ...details,
});

/** Registers an item worth 500.00, without paying for it. */
export const addItem = async (person, pool, details = {}) =>
  person.addItem({
    id: pool.id,
    name: "Trumpet",
    declaredValue: 50_000,
    photoUrls: details.photoUrls ?? [await uploadPhoto(person)],
    ...details,
  });

/** Adds an item and pays for it. Gives the membership. */
export async function payForItem(person, pool, details) {
  await addItem(person, pool, details);
  return person.pay({ id: pool.id });
}

/**
 * A pool whose minimum is `size`. `joined` people are in it, the organizer first, and the first
 * `paid` of them have paid for an item. The category's loss rate is set to fit, and stays so.
 */
export async function formingPool(server, options = {}) {
  const { size = 5, paid = 0, joined = Math.max(paid, 1), declaredValue, ...rest } = options;
  const details = poolDetails(rest);
  await server.setLossRate(details.category, lossRateFor(size, details.periodMonths));

  const members = await Promise.all(
    Array.from({ length: joined }, (_, place) =>
      server.signUp(NAMES[place] ?? `Member ${place + 1}`),
    ),
  );
  const [organizer, ...others] = members;
  const { id } = await organizer.createPool(details);
  const invite = await organizer.createInvite({ id, uses: joined + SPARE_INVITE_USES });
  for (const person of others) await person.joinPool({ code: invite.code });
  for (const person of members.slice(0, paid)) {
    await payForItem(person, { id }, declaredValue && { declaredValue });
  }
  return { pool: await organizer.getPool({ id }), organizer, members, invite };
}

/** A pool that has just started with `size` paid members. */
export const activePool = (server, { size = 5, ...options } = {}) =>
  formingPool(server, { size, paid: size, ...options });

/** Moves the pools' calendar to an instant, or some hours from it. No job runs. */
export function moveClockTo(server, instant, hoursLater = 0) {
  server.clock.advance((new Date(instant) - server.clock.now() + 1) / 3_600_000 + hoursLater);
}

/** A person's news of one type, newest first. */
export async function newsOf(person, type) {
  const { items } = await person.listActivity();
  return items.filter((entry) => entry.type === type);
}

export const daysBetween = (from, to) => (new Date(to) - new Date(from)) / 86_400_000;
