import { INVITE_STATES, MAX_INVITE_USES, MAX_ROSTER_ADDRESSES } from "@rainpot/rules/invites";
import { FORMING_DAYS } from "@rainpot/rules/lifecycle";
import { z } from "zod";
import { emailAddress, id, money, timestamp } from "../core";
import { outlook } from "../outlook";
import { coverTerms, poolOffer } from "../pools/schemas";

export const invite = z.object({
  id,
  code: z.string(),
  url: z.string(),
  poolId: id,
  createdBy: id,
  createdByName: z.string().nullable(),
  createdAt: timestamp,
  expiresAt: timestamp,
  uses: z.int(),
  usesLeft: z.int(),
  state: z.enum(INVITE_STATES),
});
export type Invite = z.input<typeof invite>;

export const newInvite = z.object({
  uses: z.int().min(1).max(MAX_INVITE_USES).optional(),
  days: z
    .int()
    .min(1)
    .max(FORMING_DAYS)
    .optional()
    .describe("How long it lasts. By default, and at most, until the pool's forming deadline."),
});
export type NewInvite = z.input<typeof newInvite>;

/** The pool behind an invite code. */
export const invitation = poolOffer.extend({
  code: z.string(),
  poolId: id,
  alreadyMember: z.boolean(),
  organizerName: z.string().nullable(),
  terms: coverTerms,
  premiumAtCap: money.describe("The premium for an item worth the cover cap."),
  outlook,
});
export type Invitation = z.input<typeof invitation>;

/** What a visitor who has not signed in yet learns from an invite. It names nobody. */
export const invitePreview = invitation.pick({
  name: true,
  category: true,
  coverCap: true,
  currency: true,
  periodMonths: true,
  premiumAtCap: true,
});

/** Someone who was mailed an invite and has not joined yet. */
export const invitee = z.object({ inviteId: id, email: z.string(), invitedAt: timestamp });
export type Invitee = z.input<typeof invitee>;

export const rosterPreview = z.object({
  toInvite: z.array(z.string()),
  alreadyMembers: z.array(z.string()),
  alreadyInvited: z.array(z.string()),
  repeats: z.int().describe("How often an address was listed again."),
  skippedRows: z
    .array(z.object({ row: z.int(), text: z.string() }))
    .describe("The first rows that hold no address, or one that cannot be right."),
  skippedRowCount: z.int(),
  invitesLeftToday: z.int(),
});
export type RosterPreview = z.input<typeof rosterPreview>;

export const rosterAddresses = z.object({
  emails: z.array(emailAddress).min(1).max(MAX_ROSTER_ADDRESSES),
});
