import type { ClaimType, Decision, NewPool } from "@rainpot/contract";
import type { Subject } from "../pictures/photos";
import type { Thing } from "../things";

/** People are numbered across all clubs. These two become test logins. */
export const ORGANIZER = 0;
export const MEMBER = 1;

export interface ClaimStory {
  daysAgo: number;
  by: number;
  thing: Thing;
  type: ClaimType;
  description: string;
  amountRequested: number;
  policeReference?: string;
  evidence: Subject[];
  question?: { asked: string; answer: string; evidence: Subject[] };
  votes: [Decision, reason: string][];
}

export interface ClubStory {
  pool: NewPool;
  foundedDaysAgo: number;
  /** They join evenly over `joiningDays`. The first is the organizer. */
  people: [number, ...number[]];
  joiningDays: number;
  yetToPay?: number[];
  posts: [daysAgo: number, by: number, body: string][];
  claims: ClaimStory[];
}
