/** "active" means that a mandate can be used, or that the money has moved. */
export type PaymentOutcome = "active" | "pending" | "failed";

export interface PaymentReceipt {
  id: string;
  status: PaymentOutcome;
}

export interface MoneyOrder {
  mandateId: string;
  /** In the currency's minor units. */
  amount: number;
  currency: string;
  key: string;
}

/**
 * The operator's link to a payment provider. A call that throws is repeated with the same `key`,
 * and must then report on the first call rather than act again.
 */
export interface PaymentService {
  createMandate(request: {
    userId: string;
    email: string;
    returnUrl: string;
    key: string;
  }): Promise<PaymentReceipt & { approvalUrl?: string }>;
  charge(membershipId: string, order: MoneyOrder): Promise<PaymentReceipt>;
  payOut(order: MoneyOrder): Promise<PaymentReceipt>;
  status(id: string): Promise<PaymentOutcome>;
}
