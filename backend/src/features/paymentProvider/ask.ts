import pTimeout from "p-timeout";
import { z } from "zod";
import type { Context } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import type { PaymentReceipt, PaymentService } from "../../shared/services/payments";

const PROVIDER_TIMEOUT_MS = 20_000;

const receipt = z.object({
  id: z.string().min(1),
  status: z.enum(["active", "pending", "failed"]),
  approvalUrl: z.url({ protocol: /^https?$/ }).nullish(),
});

export function requirePayments(context: Context) {
  if (!context.payments) throw new Refusal("payments_not_set_up");
  return context.payments;
}

/** The operator's module is not ours: an answer that is late or malformed counts as none. */
export const receiptOf = async (call: () => Promise<PaymentReceipt>) =>
  receipt.parse(await pTimeout(Promise.resolve(call()), { milliseconds: PROVIDER_TIMEOUT_MS }));

export const statusOf = (service: PaymentService, id: string) =>
  receiptOf(async () => ({ id, status: await service.status(id) }));

/** Repeats a recorded call until the provider has answered it once, and then asks for its status. */
export function askProvider(
  context: Context,
  providerId: string | null,
  call: (service: PaymentService) => Promise<PaymentReceipt>,
) {
  const service = requirePayments(context);
  return providerId ? statusOf(service, providerId) : receiptOf(() => call(service));
}
