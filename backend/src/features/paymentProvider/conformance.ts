import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { delay } from "es-toolkit";
import type { PaymentReceipt, PaymentService } from "../../shared/services/payments";
import { receiptOf, statusOf } from "./ask";

const POLL_EVERY_MS = 2_000;
const MAX_POLLS = 300;

interface Trial {
  email: string;
  currency: string;
  /** In minor units. It is charged twice and paid out twice. */
  amount: number;
  returnUrl: string;
  report: (line: string) => void;
}

type Call = (key: string) => Promise<PaymentReceipt>;

/** Tries a payment service against what Rainpot relies on, and tells whether all of it holds. */
export async function checkPaymentService(service: PaymentService, trial: Trial) {
  const { email, currency, amount, returnUrl, report } = trial;
  const seenIds = new Set<string>();
  let passed = true;

  async function check<Result>(promise: string, attempt: () => Promise<Result>) {
    try {
      const result = await attempt();
      report(`ok      ${promise}`);
      return result;
    } catch (error) {
      passed = false;
      report(`FAILED  ${promise}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }

  async function outcomeOf({ id, status }: PaymentReceipt) {
    for (let polls = 0; status === "pending" && polls < MAX_POLLS; polls++) {
      if (polls > 0) await delay(POLL_EVERY_MS);
      ({ status } = await statusOf(service, id));
    }
    assert.equal((await statusOf(service, id)).status, status, "status() gave another outcome");
    return status;
  }

  async function succeedsOnce(call: Call) {
    const key = randomUUID();
    const first = await receiptOf(() => call(key));
    if (first.approvalUrl) report(`Approve the mandate at ${first.approvalUrl}`);
    assert(!seenIds.has(first.id), "a new key gave the id of an earlier call");
    seenIds.add(first.id);
    const outcome = await outcomeOf(first);
    assert(outcome === "active", `its outcome is "${outcome}"`);

    const repeat = await receiptOf(() => call(key));
    assert(repeat.id === first.id, "the same key gave another id");
    return first.id;
  }

  async function survivesOverlap(call: Call) {
    const key = randomUUID();
    const ask = () => receiptOf(() => call(key));
    // One of two overlapping calls may throw, as long as it has no effect of its own.
    const overlapping = await Promise.allSettled([ask(), ask()]);
    const { id } = await ask();
    const agree = overlapping.every((one) => one.status === "rejected" || one.value.id === id);
    assert(agree, "the same key gave another id");
  }

  async function fails(call: Call) {
    const outcome = await outcomeOf(await receiptOf(() => call(randomUUID())));
    assert(outcome === "failed", `its outcome is "${outcome}"`);
  }

  const userId = randomUUID();
  const mandateId = await check("createMandate succeeds, once for each key", () =>
    succeedsOnce((key) => service.createMandate({ userId, email, returnUrl, key })),
  );
  if (!mandateId) return false;

  const membershipId = randomUUID();
  const movers = {
    charge: service.charge.bind(service, membershipId),
    payOut: service.payOut.bind(service),
  };
  for (const [name, move] of Object.entries(movers)) {
    const call: Call = (key) => move({ mandateId, amount, currency, key });
    await check(`${name} succeeds, once for each key`, () => succeedsOnce(call));
    await check(`${name} acts once when two calls overlap`, () => survivesOverlap(call));
    await check(`${name} answers "failed" for an unknown mandate`, () =>
      fails((key) => move({ mandateId: randomUUID(), amount, currency, key })),
    );
  }
  return passed;
}
