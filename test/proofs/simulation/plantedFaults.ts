import { randomUUID } from "node:crypto";
import { onTestFinished, vi } from "vitest";

/** Has the test's database alter rows as they are written, as a slip in the server's SQL would. */
const inDatabase = (event, statement) => async (server) => {
  const { connections } = server.db;
  onTestFinished(() => connections.query("DROP FUNCTION planted_fault CASCADE"));
  await connections.query(`
    CREATE FUNCTION planted_fault() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN ${statement}; RETURN NEW; END $$;
    CREATE TRIGGER planted_fault BEFORE ${event} FOR EACH ROW EXECUTE FUNCTION planted_fault()`);
};

function replace(object, method, faultyVersionOf) {
  const faulty = faultyVersionOf(object[method]);
  const spy = vi.spyOn(object, method).mockImplementation(faulty);
  onTestFinished(() => spy.mockRestore());
}

/** Each lasts for the test that plants it, and names the rule that has to give it away. */
export const PLANTED_FAULTS = [
  {
    fault: "a charge that is repeated under a new key",
    caughtBy: "the provider moves nothing that is neither booked nor being followed up",
    plant: ({ payments }) =>
      replace(
        payments,
        "charge",
        (charge) => (id, order) => charge(id, { ...order, key: randomUUID() }),
      ),
  },
  {
    fault: "a pending transfer that is taken for arrived",
    caughtBy: "nothing is booked that the provider has not moved",
    plant: ({ payments }) =>
      replace(payments, "payOut", (payOut) => async (order) => ({
        ...(await payOut(order)),
        status: "active",
      })),
  },
  {
    fault: "a cent that vanishes from the fund with a payout",
    caughtBy: "the fund is what came in less what went out",
    plant: inDatabase(
      "UPDATE ON pools",
      "NEW.fund_balance := NEW.fund_balance - sign(NEW.fund_balance * (NEW.paid_out - OLD.paid_out))",
    ),
  },
  {
    fault: "a payout without the claimant's own share, in books that still add up",
    caughtBy: "up to nine tenths",
    plant: inDatabase("INSERT ON claims", "NEW.full_payout := NEW.amount_requested"),
  },
  {
    fault: "a voting period that is an hour too long",
    caughtBy: "voting lasts 72 hours",
    plant: inDatabase("INSERT ON claims", "NEW.vote_deadline := NEW.vote_deadline + '1 hour'"),
  },
  {
    fault: "overdue steps that wait for ever",
    caughtBy: "deadlines hold from their instant",
    plant: ({ context }) => replace(context, "catchUpPool", () => async () => {}),
  },
];
