import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { checkPaymentService } from "../../backend/src/features/paymentProvider/conformance";
import { startPaymentStandIn } from "../../dev/standIns/payments";
import { createScratchDatabase } from "../support/database";

const database = await createScratchDatabase();
const standIn = await startPaymentStandIn(database.url);

afterAll(async () => {
  await standIn.close();
  await database.drop();
});

async function check(flaws) {
  const lines = [];
  const passed = await checkPaymentService(
    { ...standIn, ...flaws },
    {
      email: "treasurer@example.org",
      currency: "EUR",
      amount: 100,
      returnUrl: "https://rainpot.example/app/profile",
      report: (line) => lines.push(line),
    },
  );
  return { passed, failures: lines.filter((line) => line.startsWith("FAILED")) };
}

test("the stand-in keeps every promise of a payment service", async () => {
  expect(await check({})).toEqual({ passed: true, failures: [] });
});

test.each([
  [
    "ignores the key",
    { payOut: (order) => standIn.payOut({ ...order, key: randomUUID() }) },
    "payOut succeeds, once for each key: the same key gave another id",
  ],
  ["contradicts itself", { status: async () => "failed" }, "status() gave another outcome"],
  [
    "uses the provider's own words for a status",
    { charge: async () => ({ id: "ch_1", status: "succeeded" }) },
    "charge succeeds",
  ],
  [
    "throws on a refusal",
    {
      async charge(membershipId, order) {
        const receipt = await standIn.charge(membershipId, order);
        if (receipt.status === "failed") throw new Error("402");
        return receipt;
      },
    },
    'charge answers "failed" for an unknown mandate: 402',
  ],
])("a module that %s is found out", async (_, flaws, finding) => {
  const { passed, failures } = await check(flaws);
  expect(passed).toBe(false);
  expect(failures[0]).toContain(finding);
});
