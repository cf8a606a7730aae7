import Papa from "papaparse";
import { decideByJury, fileClaim } from "./claims";
import { formingPool, payForItem } from "./pools";

export const AWKWARD_NAMES = [
  "Zoë Groß; Jr.",
  "Ελένη Νίκου",
  "Дарья Ёлкина",
  "=1+1",
  'Al "Tuba", Sr.',
];

const VALUES = [100_000, 3_333, 1_235, 2_777, 2_001, 999, 1_500, 1_050];

/**
 * A running pool of eight, where a premium is 65% of the value. One premium was given back and one
 * failed. The organizer's claim then emptied the fund, and the transfer to her failed.
 */
export async function eventfulPool(server) {
  const { pool, members, organizer } = await formingPool(server, {
    name: "Μπάντα & Оркестр",
    size: 8,
    joined: 9,
  });
  const { id } = pool;
  for (const [place, displayName] of AWKWARD_NAMES.entries()) {
    await members[place].updateMe({ displayName });
  }

  const leaver = members.pop();
  await payForItem(leaver, pool, { declaredValue: 4_321 });
  await leaver.leavePool({ id });
  await server.advanceClock(48);
  for (const [place, declaredValue] of VALUES.entries()) {
    await payForItem(members[place], pool, { declaredValue, name: "@Trumpet" });
  }

  await server.advanceClock(24 * 20);
  await server.payments.setOutcome("failed", organizer.email);
  const claim = await fileClaim(organizer, pool, { type: "theft", amountRequested: 100_000 });
  await payForItem(organizer, pool, { name: "Spare" });
  await decideByJury(claim, members);
  await server.advanceClock(24 * 5);
  return { pool, members, organizer };
}

export const csvRows = (bytes) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

/** The signed cents of every amount in euros that a text holds, in order. */
export const centsIn = (text) =>
  Array.from(text.matchAll(/([-−]?)€([\d,]+)\.(\d\d)/g), ([, sign, euros, cents]) =>
    Number(`${sign && "-"}${euros.replaceAll(",", "")}${cents}`),
  );
