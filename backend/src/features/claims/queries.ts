import { id } from "@rainpot/contract";
import type { Context, Transaction } from "../../shared/context";
import { PAGE_SIZE, readCursor, toPage } from "../../shared/database/paging";
import { readPoolAsMember } from "../poolAccess/read";
import { presentClaim, VIEW_COLUMNS, VIEW_SOURCE, type ClaimViewRow } from "./view";

const ONE_CLAIM = `SELECT ${VIEW_COLUMNS} FROM ${VIEW_SOURCE} WHERE c.id = $2`;

/** The answer to a write, which has checked the viewer's membership already. */
export const viewClaim = async (tx: Transaction, claimId: string, viewerId: string) =>
  presentClaim(tx.context.settings, await tx.one<ClaimViewRow>(ONE_CLAIM, [viewerId, claimId]));

const CLAIMS_OF_POOL = `
  SELECT ${VIEW_COLUMNS} FROM ${VIEW_SOURCE}
  WHERE c.pool_id = $2
    AND c.position < coalesce(
      (SELECT position FROM claims WHERE id = $3 AND pool_id = $2), ${Number.MAX_SAFE_INTEGER})
  ORDER BY c.position DESC
  LIMIT ${PAGE_SIZE + 1}`;

export async function listClaims(
  context: Context,
  poolId: string,
  userId: string,
  cursor?: string,
) {
  await readPoolAsMember(context, poolId, userId);
  const afterId = readCursor(cursor, id);
  const rows = await context.db.rows<ClaimViewRow>(CLAIMS_OF_POOL, [userId, poolId, afterId]);
  const claims = rows.map((row) => presentClaim(context.settings, row));
  return toPage(claims, (claim) => claim.id);
}
