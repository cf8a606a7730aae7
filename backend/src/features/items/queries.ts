import type { item } from "@rainpot/contract";
import type { z } from "zod";
import type { Context, Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import type { Settings } from "../../shared/settings";
import { photoUrls } from "../photos/links";
import { readAsMember, readPoolAsMember, type PoolStamp } from "../poolAccess/read";

export type OwnItem = z.output<typeof item>;

interface ItemRow extends Omit<OwnItem, "photoUrls" | "hasOpenClaim" | "can">, PoolStamp {
  photoIds: string[];
  poolIsForming: boolean;
}

const OWN_ITEMS = `
  SELECT i.id, i.pool_id, i.owner_id, i.name, i.serial_number, i.photo_ids, i.declared_value,
         i.premium, i.paid_at, i.raised_value, i.amount_due, i.covered_from, i.created_at,
         CASE WHEN i.covered_from IS NOT NULL THEN p.end_at END AS covered_until,
         CASE WHEN i.amount_due = 0 THEN 'paid'
              WHEN i.charge_id IS NOT NULL THEN 'pending'
              WHEN i.payment_failed THEN 'failed'
              ELSE 'due' END AS payment_status,
         (SELECT coalesce(sum(c.amount_requested), 0) >= i.declared_value FROM claims c
          WHERE c.item_id = i.id AND c.status = 'approved') AS cover_used_up,
         (SELECT c.id FROM claims c
          WHERE c.item_id = i.id AND c.decided_at IS NULL) AS open_claim_id,
         p.currency, p.status = 'forming' AS pool_is_forming, p.next_due_at
  FROM items i JOIN pools p ON p.id = i.pool_id
  WHERE i.owner_id = $1`;

const OWN_ITEM = `${OWN_ITEMS} AND i.id = $2`;

const toItem = (
  settings: Settings,
  { photoIds, poolIsForming, nextDueAt, ...row }: ItemRow,
): OwnItem => ({
  ...row,
  photoUrls: photoUrls(settings, photoIds),
  hasOpenClaim: row.openClaimId !== null,
  can: { edit: poolIsForming, delete: poolIsForming || !row.paidAt },
});

export const getItem = async (context: Context, userId: string, itemId: string) =>
  toItem(context.settings, await readAsMember<ItemRow>(context, OWN_ITEM, [userId, itemId]));

export async function loadItem(tx: Transaction, userId: string, itemId: string) {
  const row = await tx.first<ItemRow>(OWN_ITEM, [userId, itemId]);
  if (!row) throw new Refusal("access_denied");
  return toItem(tx.context.settings, row);
}

export async function listItems(context: Context, userId: string, poolId: string) {
  const pool = await readPoolAsMember(context, poolId, userId);
  const rows = await context.db.rows<ItemRow>(
    `${OWN_ITEMS} AND i.pool_id = $2 ORDER BY i.created_at, i.name`,
    [userId, poolId],
  );
  return { pool, items: rows.map((row) => toItem(context.settings, row)) };
}
