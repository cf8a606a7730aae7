import { MAX_ROSTER_BYTES } from "@rainpot/rules/invites";
import { z } from "zod";
import { defineEndpoints, pageOf, pageQuery } from "../core";
import { searchQuery } from "../members/schemas";
import { membership } from "../pools/schemas";
import {
  invitation,
  invite,
  invitee,
  invitePreview,
  newInvite,
  rosterAddresses,
  rosterPreview,
} from "./schemas";

// JSON takes two bytes for each line break, tab and quote.
const MAX_ROSTER_JSON_BYTES = 2 * MAX_ROSTER_BYTES;

export const inviteEndpoints = defineEndpoints({
  createInvite: {
    method: "POST",
    path: "/pools/:id/invites",
    summary: "Create an invite code. A pool's setting opens this to every member",
    access: "organizer",
    body: newInvite,
    reply: invite,
    status: 201,
  },
  listInvites: {
    method: "GET",
    path: "/pools/:id/invites",
    summary: "Invite codes, newest first: all of them for the organizer, their own for a member",
    access: "member",
    query: pageQuery,
    reply: pageOf(invite),
  },
  revokeInvite: {
    method: "DELETE",
    path: "/pools/:id/invites/:inviteId",
    summary: "Revoke an invite. A member may revoke one that they created",
    access: "organizer",
  },
  getInvitation: {
    method: "GET",
    path: "/invites/:code",
    summary: "The pool that a code or a pasted link invites to",
    access: "user",
    reply: invitation,
  },
  previewInvite: {
    method: "GET",
    path: "/invites/:code/preview",
    summary: "What an invite offers, for someone who has not signed up yet",
    access: "public",
    reply: invitePreview,
  },
  joinPool: {
    method: "POST",
    path: "/invites/:code/join",
    summary: "Join a forming pool",
    access: "user",
    reply: membership,
    status: 201,
  },
  previewRoster: {
    method: "POST",
    path: "/pools/:id/roster/preview",
    summary: "Find the addresses in pasted text. Nothing is sent",
    access: "organizer",
    body: z.object({ text: z.string() }),
    maxBodyBytes: MAX_ROSTER_JSON_BYTES,
    reply: rosterPreview,
  },
  previewRosterFile: {
    method: "POST",
    path: "/pools/:id/roster/file-preview",
    summary: "Find the addresses in a CSV file. Nothing is sent",
    access: "organizer",
    upload: { maxBytes: MAX_ROSTER_BYTES },
    reply: rosterPreview,
  },
  inviteRoster: {
    method: "POST",
    path: "/pools/:id/roster",
    summary: "Mail a single-use invite to each address that is neither in nor invited yet",
    access: "organizer",
    body: rosterAddresses,
    maxBodyBytes: MAX_ROSTER_JSON_BYTES,
    reply: z.object({ invited: z.int() }),
    status: 201,
  },
  listInvitees: {
    method: "GET",
    path: "/pools/:id/roster",
    summary: "Those who were mailed an invite and have not joined",
    access: "organizer",
    query: searchQuery,
    reply: pageOf(invitee),
  },
});
