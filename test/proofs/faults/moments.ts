import { vi } from "vitest";

const PROVIDER = "payment_stand_in.calls";
const QUEUE = "graphile_worker._private_jobs";

// Each moment is the write that marks it, and whether it is the commit of that write.
const inserting = (table, kind) => ({ write: `INSERT ON ${table}`, kind });
const committing = (table, kind) => ({ ...inserting(table, kind), isCommit: true });

export const PAYMENT_MOMENTS = Object.entries({
  "the provider takes a premium": inserting(PROVIDER, "charge"),
  "a premium's booking commits": committing("ledger_entries", "premium"),
  "a charge's record commits": committing("charges"),
  "the provider makes a mandate": inserting(PROVIDER, "mandate"),
  "a charge is recorded": inserting("charges"),
  "a premium is booked": inserting("ledger_entries", "premium"),
  "a payment's answer is stored": { write: "UPDATE ON request_records" },
});

export const CLOSING_MOMENTS = Object.entries({
  "the provider sends a refund": inserting(PROVIDER, "payout"),
  "the worker takes a job": { write: `UPDATE OF locked_by ON ${QUEUE}` },
  "a closing commits": committing("transfers", "surplus"),
  "a fund is shared out": inserting("ledger_entries", "surplus"),
  "a refund's booking commits": committing("ledger_entries", "arrival"),
  "a refund is booked": inserting("ledger_entries", "arrival"),
});

const trapFor = ({ write, kind, isCommit }) => `
  CREATE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql
  AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(0); RETURN NULL; END';
  CREATE CONSTRAINT TRIGGER hold AFTER ${write} ${isCommit ? "INITIALLY DEFERRED" : ""}
  FOR EACH ROW WHEN (${kind ? `NEW.kind = '${kind}'` : "true"}) EXECUTE FUNCTION hold()`;

const HELD_STATEMENTS = `
  SELECT FROM pg_locks
  WHERE locktype = 'advisory' AND NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;

/**
 * Starts `work`, and lets `fault` strike while the database holds the work at the given moment.
 * Afterwards the held statement runs on: a commit commits, and a provider's call takes effect.
 */
export async function strikeAt(db, moment, work, fault) {
  const holder = await db.connections.connect();
  try {
    await holder.query(`SELECT pg_advisory_lock(0); ${trapFor(moment)}`);
    const working = work();
    const isHeld = async () => (await holder.query(HELD_STATEMENTS)).rowCount;
    await vi.waitUntil(isHeld, { timeout: 60_000 });
    await fault();
    return working;
  } finally {
    await holder.query("SELECT pg_advisory_unlock(0); DROP FUNCTION IF EXISTS hold CASCADE");
    holder.release();
  }
}
