import type { Context, Transaction } from "../../shared/context";
import type { PaymentReceipt, PaymentService } from "../../shared/services/payments";
import { inTransaction } from "../../shared/transaction";
import { askProvider } from "./ask";
import type { Progress } from "./followUp";

export interface OrderAnswer {
  providerId: string;
  status: "pending" | "paid" | "failed";
}

/** A charge or a transfer that is on record as pending. */
interface PendingOrder {
  providerId: string | null;
  send: (service: PaymentService) => Promise<PaymentReceipt>;
  record: (tx: Transaction, answer: OrderAnswer) => Promise<void>;
}

/** Asks the provider, outside any transaction, and records the answer if it tells something new. */
export async function followOrder(context: Context, order: PendingOrder): Promise<Progress> {
  const receipt = await askProvider(context, order.providerId, order.send);
  const status = receipt.status === "active" ? "paid" : receipt.status;
  if (status !== "pending" || !order.providerId) {
    await inTransaction(context, (tx) => order.record(tx, { providerId: receipt.id, status }));
  }
  return status === "pending" ? "pending" : "ended";
}
