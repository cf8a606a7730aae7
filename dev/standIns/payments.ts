import { createHash } from "node:crypto";
import { delay } from "es-toolkit";
import pg from "pg";
import { queriesOn } from "../../backend/src/shared/database/queries";
import type {
  MoneyOrder,
  PaymentOutcome,
  PaymentReceipt,
  PaymentService,
} from "../../backend/src/shared/services/payments";

/** The provider's own record. Rainpot never reads it, and it outlives a restart. */
const CREATE_RECORD = `
  SELECT pg_advisory_xact_lock(hashtext('payment_stand_in'));
  CREATE SCHEMA IF NOT EXISTS payment_stand_in;
  CREATE TABLE IF NOT EXISTS payment_stand_in.outcomes (person text PRIMARY KEY, outcome text NOT NULL);
  CREATE TABLE IF NOT EXISTS payment_stand_in.calls (
    id text PRIMARY KEY DEFAULT gen_random_uuid(),
    number bigint GENERATED ALWAYS AS IDENTITY,
    key text NOT NULL UNIQUE,
    kind text NOT NULL,
    person text,
    user_id text,
    amount integer,
    currency text,
    status text NOT NULL
  )`;

const EVERYONE = "*";

const outcomeFor = (person: string) => `coalesce(
  (SELECT outcome FROM payment_stand_in.outcomes WHERE person = ${person}),
  (SELECT outcome FROM payment_stand_in.outcomes WHERE person = '${EVERYONE}'),
  'active')`;

const ONCE_PER_KEY = "ON CONFLICT (key) DO UPDATE SET key = excluded.key RETURNING id, status";

const CREATE_MANDATE = `
  INSERT INTO payment_stand_in.calls (key, kind, person, user_id, status)
  VALUES ($1, 'mandate', $2, $3, ${outcomeFor("$2")})
  ${ONCE_PER_KEY}`;

const MOVE_MONEY = `
  INSERT INTO payment_stand_in.calls (key, kind, amount, currency, person, user_id, status)
  SELECT $1, $2, $3, $4, mandate.person, mandate.user_id,
         CASE WHEN mandate.status = 'active' THEN ${outcomeFor("mandate.person")} ELSE 'failed' END
  FROM (SELECT) AS always LEFT JOIN payment_stand_in.calls mandate ON mandate.id = $5
  ${ONCE_PER_KEY}`;

const SET_OUTCOME = `
  WITH exceptions AS (
    DELETE FROM payment_stand_in.outcomes WHERE $1 = '${EVERYONE}' AND person <> $1
  ), pending_calls AS (
    UPDATE payment_stand_in.calls SET status = $2
    WHERE status = 'pending' AND $1 IN (person, '${EVERYONE}')
  )
  INSERT INTO payment_stand_in.outcomes VALUES ($1, $2)
  ON CONFLICT (person) DO UPDATE SET outcome = $2`;

interface Trouble {
  /** How long each reply takes, after the call has had its effect. */
  delayMs?: number;
  /** So many of the next calls throw before they have any effect. */
  outages?: number;
  /** So many of the next calls have their effect, and then throw. */
  lostReplies?: number;
}

interface Movement {
  id: string;
  kind: "charge" | "payout";
  userId: string;
  amount: number;
  currency: string;
  status: PaymentOutcome;
}

const NO_TROUBLE = { delayMs: 0, outages: 0, lostReplies: 0 };

// The record shares Rainpot's database, which must hold no address of a deleted account.
const personOf = (email: string) =>
  createHash("sha256").update(email.trim().toLowerCase()).digest("hex");

/** A payment provider that answers as it is told to, and moves no real money. */
export async function startPaymentStandIn(databaseUrl: string) {
  const connections = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  connections.on("error", (error) => console.warn(`Payment stand-in: ${error.message}`));
  await connections.query(CREATE_RECORD);
  const record = queriesOn(connections);
  let trouble = { ...NO_TROUBLE };
  let approvalPageUrl: string | undefined;

  async function answer(sql: string, values: unknown[]) {
    if (trouble.outages-- > 0) throw new Error("The provider could not be reached");
    const receipt = await record.one<PaymentReceipt>(sql, values);
    if (trouble.delayMs > 0) await delay(trouble.delayMs);
    if (trouble.lostReplies-- > 0) throw new Error("The provider's reply was lost");
    return receipt;
  }

  const move = (kind: Movement["kind"], { key, amount, currency, mandateId }: MoneyOrder) =>
    answer(MOVE_MONEY, [key, kind, amount, currency, mandateId]);

  const service: PaymentService = {
    async createMandate({ userId, email, returnUrl, key }) {
      const receipt = await answer(CREATE_MANDATE, [key, personOf(email), userId]);
      if (receipt.status !== "pending") return receipt;
      const query = new URLSearchParams({ mandateId: receipt.id, returnUrl }).toString();
      return {
        ...receipt,
        approvalUrl: approvalPageUrl ? `${approvalPageUrl}?${query}` : returnUrl,
      };
    },
    charge: (_membershipId, order) => move("charge", order),
    payOut: (order) => move("payout", order),
    async status(id) {
      const call = await answer("SELECT id, status FROM payment_stand_in.calls WHERE id = $1", [
        id,
      ]);
      return call.status;
    },
  };

  return {
    ...service,
    /** What one person, or everyone, is answered from now on. Pending calls end that way too. */
    async setOutcome(outcome: PaymentOutcome, email?: string) {
      await record.run(SET_OUTCOME, [email ? personOf(email) : EVERYONE, outcome]);
    },
    setTrouble(next: Trouble) {
      trouble = { ...NO_TROUBLE, ...next };
    },
    /** Until there is a page, a pending mandate's link leads straight back to the app. */
    setApprovalPage(url: string) {
      approvalPageUrl = url;
    },
    /** What the account holder does at their bank: approve, decline or later revoke a mandate. */
    async decideMandate(mandateId: string, status: "active" | "failed") {
      await record.run(
        `UPDATE payment_stand_in.calls SET status = $2
         WHERE id = $1 AND kind = 'mandate' AND status <> 'failed'`,
        [mandateId, status],
      );
    },
    movements: () =>
      record.rows<Movement>(
        `SELECT id, kind, user_id, amount, currency, status
         FROM payment_stand_in.calls WHERE kind <> 'mandate' ORDER BY number`,
      ),
    async reset() {
      trouble = { ...NO_TROUBLE };
      await connections.query(`DROP SCHEMA IF EXISTS payment_stand_in CASCADE; ${CREATE_RECORD}`);
    },
    close: () => connections.end(),
  };
}

export type PaymentStandIn = Awaited<ReturnType<typeof startPaymentStandIn>>;
