import { MAX_TARGET_MEMBERS } from "../lifecycle";

// Not everyone who joins goes on to pay.
const JOINS_PER_PLACE = 2;

export const MAX_INVITE_USES = JOINS_PER_PLACE * MAX_TARGET_MEMBERS;

export const MAX_ROSTER_ADDRESSES = 1_000;
export const MAX_ROSTER_ROWS = 20_000;
export const MAX_ROSTER_BYTES = 1024 * 1024;
export const MAILED_INVITES_PER_DAY = 2_000;

export const usesToFill = (memberGoal: number) =>
  Math.min(JOINS_PER_PLACE * memberGoal, MAX_INVITE_USES);
