import { invitePath, inviteState, type InviteLimits } from "@rainpot/rules";
import type { Context } from "../../shared/context";
import { PAGE_SIZE, readCursor, serialKey, toPage } from "../../shared/database/paging";
import type { PoolRow } from "../poolAccess/poolRow";
import { readPoolAsMember } from "../poolAccess/read";

export interface InviteRow extends InviteLimits {
  id: string;
  code: string;
  createdBy: string;
  createdByName: string | null;
  createdAt: Date;
  issueOrder: number;
  uses: number;
}

/** The columns of an `InviteRow`, from `invites i`. */
export const INVITE_COLUMNS = `
  i.id, i.code, i.created_by, i.created_at, i.issue_order, i.expires_at, i.uses, i.uses_left,
  i.revoked_at, (SELECT display_name FROM users WHERE id = i.created_by) AS created_by_name`;

export function toInvite({ settings, clock }: Context, pool: PoolRow, row: InviteRow) {
  const { issueOrder, revokedAt, ...invite } = row;
  return {
    ...invite,
    poolId: pool.id,
    url: `${settings.appUrl}/${invitePath(row.code)}`,
    state: inviteState(row, pool.status, clock.now()),
  };
}

const SHARED_INVITES = `
  SELECT ${INVITE_COLUMNS} FROM invites i
  WHERE i.pool_id = $1 AND NOT i.personal AND ($2::uuid IS NULL OR i.created_by = $2)
    AND ($3::bigint IS NULL OR i.issue_order < $3)
  ORDER BY i.issue_order DESC LIMIT ${PAGE_SIZE + 1}`;

export async function listInvites(
  context: Context,
  poolId: string,
  userId: string,
  cursor?: string,
) {
  const pool = await readPoolAsMember(context, poolId, userId);
  const onlyBy = pool.organizerId === userId ? null : userId;
  const before = readCursor(cursor, serialKey);
  const rows = await context.db.rows<InviteRow>(SHARED_INVITES, [poolId, onlyBy, before]);
  const page = toPage(rows, (row) => row.issueOrder);
  return { ...page, items: page.items.map((row) => toInvite(context, pool, row)) };
}
