import { retry } from "es-toolkit";
import pg from "pg";
import type { BatchWriter, Context, Transaction } from "./context";
import { beginPipeline } from "./database/pipeline";

const DEADLOCK_RETRIES = 3;

type Work<Result> = (tx: Transaction) => Promise<Result>;

const isDeadlock = (error: unknown) => error instanceof pg.DatabaseError && error.code === "40P01";

/** The loser of a deadlock starts over, so `work` leaves outside effects to `onCommit` or a job. */
export const inTransaction = <Result>(context: Context, work: Work<Result>) =>
  retry(() => tryTransaction(context, work), {
    retries: DEADLOCK_RETRIES,
    shouldRetry: isDeadlock,
  });

async function tryTransaction<Result>(context: Context, work: Work<Result>) {
  const pipeline = await beginPipeline(context.db.connections);
  const batches = new Map<BatchWriter<never>, unknown[]>();
  const lastSteps: (() => Promise<void>)[] = [];
  const commitListeners: (() => void)[] = [];

  const asOf = (instant?: Date): Transaction => ({
    context,
    get now() {
      return (instant ??= context.clock.now());
    },
    at: asOf,
    collect(writer, entry) {
      const entries = batches.get(writer) ?? [];
      entries.push(entry);
      batches.set(writer, entries);
    },
    beforeCommit: (step) => void lastSteps.push(step),
    onCommit: (listener) => void commitListeners.push(listener),
    ...pipeline.queries,
  });

  let result: Result;
  try {
    result = await work(asOf());
    for (const [writer, entries] of batches) await writer(pipeline.queries, entries as never[]);
    for (const step of lastSteps) await step();
    await pipeline.commit();
  } catch (error) {
    await pipeline.rollBack();
    throw error;
  }
  for (const listener of commitListeners) listener();
  return result;
}
