import type { Transaction } from "../../shared/context";
import { enqueue } from "../../shared/jobs/job";
import { requirePayments } from "../paymentProvider/ask";
import { mandateFollowUp } from "./jobs";

/** Asks for a mandate, unless one is pending. Approving it leads back to `returnPath` in the app. */
export async function requestMandate(tx: Transaction, userId: string, returnPath: string) {
  requirePayments(tx.context);
  await tx.run(
    `UPDATE users SET mandate_status = CASE mandate_status WHEN 'active' THEN 'active' ELSE 'pending' END
     WHERE id = $1`,
    [userId],
  );
  const requested = await tx.count(
    "INSERT INTO mandates (user_id, return_path) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [userId, returnPath],
  );
  if (requested) enqueue(tx, mandateFollowUp, { id: userId });
}
