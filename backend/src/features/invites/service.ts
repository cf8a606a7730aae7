import { randomInt, randomUUID } from "node:crypto";
import type { NewInvite } from "@rainpot/contract";
import { daysAfter, drawInviteCode, FORMING_DAYS, memberGoal, usesToFill } from "@rainpot/rules";
import { min } from "date-fns/min";
import { differenceBy, invariant, uniq } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { lockPoolAsMember } from "../poolAccess/lock";
import { lockPoolTo } from "../pools/powers";
import { INVITE_COLUMNS, toInvite, type InviteRow } from "./queries";

interface InviteOrder {
  poolId: string;
  createdBy: string;
  expiresAt: Date;
  uses: number;
  /** Makes it a personal invite. */
  email?: string;
}

const INSERT_INVITES = `
  INSERT INTO invites AS i (id, code, pool_id, created_by, created_at, expires_at, uses, uses_left,
                            personal, email)
  SELECT id, code, "poolId", "createdBy", $2, "expiresAt", uses, uses, email IS NOT NULL, email
  FROM json_to_recordset($1) AS draft (
    id uuid, code text, "poolId" uuid, "createdBy" uuid, "expiresAt" timestamptz, uses integer,
    email text)
  ON CONFLICT (code) DO NOTHING
  RETURNING ${INVITE_COLUMNS}`;

/** Stores invites under random codes, and draws again wherever a code is taken. */
export async function issueInvites(tx: Transaction, orders: InviteOrder[]): Promise<InviteRow[]> {
  if (orders.length === 0) return [];
  const drafts = orders.map((order) => ({
    ...order,
    id: randomUUID(),
    code: drawInviteCode(randomInt),
  }));
  const issued = await tx.rows<InviteRow>(INSERT_INVITES, [JSON.stringify(drafts), tx.now]);
  const clashes = differenceBy(drafts, issued, (invite) => invite.id);
  return [...issued, ...(await issueInvites(tx, clashes))];
}

export async function createInvite(
  tx: Transaction,
  poolId: string,
  userId: string,
  wish: NewInvite,
) {
  const pool = await lockPoolTo(tx, "invite", poolId, userId);
  const { uses = usesToFill(memberGoal(pool)), days = FORMING_DAYS } = wish;
  const expiresAt = min([daysAfter(tx.now, days), pool.formingDeadline]);
  const [invite] = await issueInvites(tx, [{ poolId, createdBy: userId, expiresAt, uses }]);
  invariant(invite, "Every order gives an invite");
  const to = uniq([userId, pool.organizerId]);
  recordActivity(tx, { type: "invite_created", poolId, actorId: userId, to });
  return toInvite(tx.context, pool, invite);
}

export async function revokeInvite(
  tx: Transaction,
  poolId: string,
  userId: string,
  inviteId: string,
) {
  const pool = await lockPoolAsMember(tx, poolId, userId);
  const revoked = await tx.count(
    `UPDATE invites SET revoked_at = coalesce(revoked_at, $3), email = NULL
     WHERE id = $1 AND pool_id = $2 AND $4::uuid IN (created_by, $5)`,
    [inviteId, poolId, tx.now, userId, pool.organizerId],
  );
  if (!revoked) throw new Refusal("organizer_only");
  const to = uniq([userId, pool.organizerId]);
  recordActivity(tx, { type: "invite_revoked", poolId, actorId: userId, to });
}

/** Whoever is removed lets nobody else in. Invites that were mailed to named people stay. */
export const revokeLinksOf = (tx: Transaction, poolId: string, userId: string) =>
  tx.run(
    `UPDATE invites SET revoked_at = $3
     WHERE pool_id = $1 AND created_by = $2 AND NOT personal AND revoked_at IS NULL`,
    [poolId, userId, tx.now],
  );
