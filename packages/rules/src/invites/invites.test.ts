import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { drawInviteCode, formatInviteCode, invitePath, readInviteCode } from "./codes";
import { inviteState } from "./state";

describe("invite codes", () => {
  const codes = fc
    .infiniteStream(fc.nat())
    .map((numbers) => drawInviteCode((limit) => numbers.next().value % limit));

  test("have eight characters, none of which looks like another, and survive being shown", () => {
    fc.assert(
      fc.property(codes, (code) => {
        expect(code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
        expect(readInviteCode(formatInviteCode(code).toLowerCase())).toBe(code);
        expect(readInviteCode(`https://club.example/app/${invitePath(code)}`)).toBe(code);
      }),
      { seed: 8 },
    );
  });

  test.each([
    "k7mpx4ra",
    "  K7MP X4RA\n",
    "k7mp-x4ra",
    "K7MP – X4RA",
    "“K7MPX4RA”.",
    "\u200bK7MP\u00a0X4RA",
    "Ｋ７ＭＰＸ４ＲＡ",
    "https://club.example/app/join/K7MPX4RA/",
    "<https://club.example/app/join/k7mp-x4ra?utm_source=chat#top>",
    "https://club.example/join/rainpot/app/join/K7MPX4RA",
    "rainpot://join/K7MPX4RA",
    "Join our pool! https://club.example/app/join/K7MPX4RA. See you on Friday",
    "https://scanner.example/?url=https%3A%2F%2Fclub.example%2Fapp%2Fjoin%2FK7MPX4RA&data=1",
  ])("are found in %j", (typed) => {
    expect(readInviteCode(typed)).toBe("K7MPX4RA");
  });

  test.each(["", "K7MPX4R", "K7MPX4RAA", "https://club.example/app/join/K7MPX4RAA"])(
    "are not guessed from %j",
    (typed) => {
      expect(readInviteCode(typed)).toBeUndefined();
    },
  );
});

const now = new Date("2027-03-01T12:00:00Z");
const usable = { expiresAt: new Date("2027-03-01T12:00:00.001Z"), usesLeft: 1, revokedAt: null };

test.each([
  ["open", "forming", {}],
  ["expired", "forming", { expiresAt: now }],
  ["used_up", "forming", { usesLeft: 0 }],
  ["revoked", "forming", { revokedAt: now }],
  ["pool_cancelled", "cancelled", {}],
  ["pool_started", "active", { usesLeft: 0, expiresAt: now }],
])("an invite is %s in a pool that is %s, given %j", (state, poolStatus, change) => {
  expect(inviteState({ ...usable, ...change }, poolStatus, now)).toBe(state);
});
