import type { Transfer } from "@rainpot/contract";
import { sumBy } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { publish } from "../realtime/publish";

export interface Movement {
  userId: string;
  amount: number;
  /** What was held for a claim until this, its first payout. */
  released?: number;
}

type Entry = Movement &
  (
    | { kind: "premium"; chargeId: string }
    | { kind: Transfer["kind"] | "arrival"; transferId: string }
  );

const APPEND_AND_TOTAL = `
  WITH entries AS (
    INSERT INTO ledger_entries (pool_id, kind, amount, user_id, charge_id, transfer_id, created_at)
    SELECT $1, kind, amount, "userId", "chargeId", "transferId", $3
    FROM json_to_recordset($2)
      AS entry (kind text, amount bigint, "userId" uuid, "chargeId" uuid, "transferId" uuid)
    RETURNING kind, amount, fund_change
  )
  UPDATE pools
  SET fund_balance = fund_balance + (SELECT sum(fund_change) FROM entries),
      paid_out = paid_out + (SELECT coalesce(sum(amount), 0) FROM entries WHERE kind = 'payout'),
      reserved = reserved - $4
  WHERE id = $1`;

/** Books one or more movements in a locked pool, and moves its totals with them. */
export async function book(tx: Transaction, poolId: string, entries: Entry[]) {
  const released = sumBy(entries, (entry) => entry.released ?? 0);
  await tx.run(APPEND_AND_TOTAL, [poolId, JSON.stringify(entries), tx.now, released]);
  publish(tx, { type: "pool.changed", poolId });
}
