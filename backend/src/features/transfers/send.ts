import { randomUUID } from "node:crypto";
import type { Transfer } from "@rainpot/contract";
import type { Transaction } from "../../shared/context";
import { unindexed } from "../../shared/database/plans";
import { enqueue } from "../../shared/jobs/job";
import { book, type Movement } from "../ledger/entries";
import { requirePayments } from "../paymentProvider/ask";
import { transferFollowUp } from "./jobs";
import { getTransfer } from "./queries";

interface TransferOrder extends Movement {
  kind: Transfer["kind"];
  claimId?: string;
}

// The key follows from the order and the payee's history in the pool. A pool that closes a second
// time, because a backup was restored, therefore repeats its keys and pays nobody twice.
const INSERT_TRANSFERS = `
  INSERT INTO transfers
    (id, pool_id, user_id, kind, claim_id, amount, created_at, mandate_id, attempt_key)
  SELECT "transferId", $1::uuid, "userId", kind, "claimId", amount, $3,
    (SELECT mandate_id FROM users WHERE id = "userId"),
    md5(concat_ws(' ', $1::uuid, "userId", kind, "claimId", amount,
      ARRAY(SELECT id FROM charges WHERE user_id = "userId" AND pool_id = $1 AND status = 'paid'
            ORDER BY id),
      (SELECT count(*) FROM transfers WHERE user_id = "userId" AND pool_id = $1)))::uuid
  FROM json_to_recordset($2)
    AS transfer ("transferId" uuid, "userId" uuid, kind text, "claimId" uuid, amount bigint)`;

/** Takes money out of a locked pool's fund now, and sends it once the transaction has committed. */
export async function sendTransfers(tx: Transaction, poolId: string, orders: TransferOrder[]) {
  const transfers = orders
    .filter((order) => order.amount !== 0)
    .map((order) => ({ transferId: randomUUID(), ...order }));
  if (transfers.length === 0) return;

  await tx.run(INSERT_TRANSFERS, [poolId, JSON.stringify(transfers), tx.now]);
  await book(tx, poolId, transfers);
  for (const { transferId } of transfers) enqueue(tx, transferFollowUp, { id: transferId });
}

/** Only a transfer that the provider has reported as failed gets a new key, so none is sent twice. */
export async function retryTransfer(tx: Transaction, userId: string, transferId: string) {
  requirePayments(tx.context);
  const restarted = await tx.count(
    `UPDATE transfers
     SET status = 'pending', attempt_key = gen_random_uuid(), provider_id = NULL,
         mandate_id = (SELECT mandate_id FROM users WHERE id = $2)
     WHERE id = $1 AND user_id = $2 AND ${unindexed("status")} = 'failed'`,
    [transferId, userId],
  );
  if (restarted) enqueue(tx, transferFollowUp, { id: transferId });
  // This refuses a transfer that is someone else's.
  await getTransfer(tx, userId, transferId);
}
