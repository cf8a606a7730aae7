import { inviteState, readInviteCode, type InviteLimits } from "@rainpot/rules";
import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import type { RateLimit } from "../../shared/rateLimits";
import { Refusal } from "../../shared/refusal";
import type { PoolRow } from "../poolAccess/poolRow";

const WRONG_CODES: RateLimit = { purpose: "invite_guess", points: 20, seconds: 15 * 60 };
// A whole club may open one link together, on one Wi-Fi.
const WRONG_CODES_SIGNED_OUT: RateLimit = {
  purpose: "invite_preview",
  points: 500,
  seconds: 60 * 60,
};

export type InviteHolder = { userId: string } | { userId: null; network: string };

export async function findInvite(
  { rateLimits }: Context,
  db: Queryable,
  typedCode: string,
  holder: InviteHolder,
) {
  const lookUp = () =>
    db.first<{ id: string; code: string; poolId: string }>(
      "SELECT id, code, pool_id FROM invites WHERE code = $1",
      [readInviteCode(typedCode)],
    );
  const invite = await (holder.userId === null
    ? rateLimits.guess(WRONG_CODES_SIGNED_OUT, holder.network, lookUp)
    : rateLimits.guess(WRONG_CODES, holder.userId, lookUp));
  if (!invite) throw new Refusal("invite_unknown", { field: "code" });
  return invite;
}

interface Admission extends InviteLimits {
  organizerName: string | null;
  alreadyMember: boolean;
  barred: boolean;
}

// Someone who was removed gets back in only by an invite that the organizer made afterwards.
const ADMISSION = `
  SELECT i.expires_at, i.uses_left, i.revoked_at,
    (SELECT display_name FROM users WHERE id = p.organizer_id) AS organizer_name,
    EXISTS (SELECT FROM memberships WHERE pool_id = p.id AND user_id = $2) AS already_member,
    EXISTS (SELECT FROM past_memberships
            WHERE pool_id = p.id AND user_id = $2 AND cause = 'removed'
              AND (ended_at >= i.created_at OR i.created_by <> p.organizer_id)) AS barred
  FROM invites i JOIN pools p ON p.id = i.pool_id
  WHERE i.id = $1`;

/** Refuses, naming the cause, unless the invite would let its holder in or they are in already. */
export async function checkAdmission(
  db: Queryable,
  pool: PoolRow,
  inviteId: string,
  { userId }: InviteHolder,
  now: Date,
) {
  const admission = await db.one<Admission>(ADMISSION, [inviteId, userId]);
  if (admission.alreadyMember) return admission;
  const state = inviteState(admission, pool.status, now);
  if (state !== "open") throw new Refusal(`invite_${state}`, { field: "code" });
  if (admission.barred) throw new Refusal("removed_from_pool", { field: "code" });
  return admission;
}
