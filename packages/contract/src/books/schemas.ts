import { POOL_STATUSES } from "@rainpot/rules/lifecycle";
import { z } from "zod";
import { calendarDate, id, money, timestamp } from "../core";
import { transfer } from "../payments";

const entryKind = z.enum(["premium", ...transfer.shape.kind.options]);

const entry = z.object({
  position: z.int().describe("The entry's place in its pool's ledger."),
  kind: entryKind,
  createdAt: timestamp,
  status: transfer.shape.status.describe("Whether the money has arrived."),
  claimId: id.nullable(),
  itemName: z.string().nullable().describe("What a payout was for."),
  partial: z.boolean().describe("True while a payout's claim has had less than its full amount."),
});

export const ledgerEntry = entry.extend({
  displayName: z.string().nullable(),
  amount: money.describe("Negative where money left the fund."),
  balance: money.describe("The fund after this entry."),
});
export type LedgerEntry = z.input<typeof ledgerEntry>;

export const statementEntry = entry.extend({
  poolId: id,
  poolName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  amount: money.describe("Negative where you paid."),
});
export type StatementEntry = z.input<typeof statementEntry>;

const flows = {
  premiums: money,
  payouts: money,
  refunds: money.describe("Premiums given back, and shares of the surplus."),
};

export const books = z.object({
  poolName: z.string(),
  status: z.enum(POOL_STATUSES),
  currency: z.string(),
  timeZone: z.string(),
  startAt: timestamp.nullable(),
  endAt: timestamp.nullable(),
  lastPosition: z.int().describe("The last ledger entry that these figures include."),
  ...flows,
  fundBalance: money,
  reserved: money.describe("Held in the fund for undecided claims."),
  shortfall: money.describe("What approved claims still lack. It lapses when the pool closes."),
  pendingTransfers: money.describe("Has left the fund, and is on its way."),
  failedTransfers: money.describe("Has left the fund, and waits for its payee to try again."),
  history: z
    .array(z.object({ day: calendarDate, balance: money }))
    .describe("The fund at the end of each day on which it changed, and today while it is open."),
});
export type Books = z.input<typeof books>;

export const statementTotals = z.object({
  currencies: z.array(z.object({ currency: z.string(), ...flows })),
  failedTransfers: z.array(transfer),
});
export type StatementTotals = z.input<typeof statementTotals>;

export const csvOptions = z.object({
  decimal: z
    .enum(["point", "comma"])
    .default("point")
    .describe("With a comma, columns are split by semicolons, as spreadsheets there expect."),
});
export type CsvOptions = z.output<typeof csvOptions>;
