import { expect, test } from "vitest";
import { batchOf } from "./batch";

const EMPTY = { toInvite: [], alreadyMembers: [], alreadyInvited: [], invitesLeftToday: 2_000 };
const toInvite = ["ana@example.org", "ben@example.org", "cem@example.org"];

test("a list that passes the daily limit is sent as far as the limit goes", () => {
  expect(batchOf({ ...EMPTY, toInvite, invitesLeftToday: 2 })).toEqual({
    verdict: "toInvite",
    now: ["ana@example.org", "ben@example.org"],
    later: ["cem@example.org"],
  });
});

test.each([
  ["notToday", { toInvite, invitesLeftToday: 0 }],
  ["nobodyNew", { alreadyInvited: toInvite }],
  ["nobodyNew", { alreadyMembers: toInvite }],
  ["noAddresses", {}],
])("with nothing to send, the reason is %s", (verdict, preview) => {
  expect(batchOf({ ...EMPTY, ...preview })).toMatchObject({ verdict, now: [] });
});
