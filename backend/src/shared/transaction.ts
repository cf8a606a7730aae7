import { retry } from "es-toolkit";
import pg from "pg";
import type { BatchWriter, Context, Transaction } from "./context";
import { Pipeline, type Line } from "./database/pipeline";
import { Queries, type Values } from "./database/queries";
import { WriteGroup } from "./database/writeGroup";

const DEADLOCK_RETRIES = 3;

type Work<Result> = (tx: Transaction) => Promise<Result>;

const isDeadlock = (error: unknown) => error instanceof pg.DatabaseError && error.code === "40P01";

/** The loser of a deadlock starts over, so `work` leaves outside effects to `onCommit` or a job. */
export const inTransaction = <Result>(context: Context, work: Work<Result>) =>
  retry(() => tryTransaction(context, work), {
    retries: DEADLOCK_RETRIES,
    shouldRetry: isDeadlock,
  });

/** What is left to do once the work is done. */
interface Ending {
  batches: Map<BatchWriter<never>, unknown[]>;
  commitListeners: (() => void)[];
}

class OpenTransaction extends Queries implements Transaction {
  constructor(
    readonly context: Context,
    private readonly line: Line,
    private readonly ending: Ending,
    private instant?: Date,
  ) {
    super();
  }

  protected send(sql: string, values?: Values) {
    return this.line.ask(sql, values);
  }

  override run(sql: string, values?: Values) {
    return this.line.tell(sql, values);
  }

  get now() {
    return (this.instant ??= this.context.clock.now());
  }

  at(instant: Date) {
    return new OpenTransaction(this.context, this.line, this.ending, instant);
  }

  async together(write: Work<void>) {
    const group = new WriteGroup();
    await write(new OpenTransaction(this.context, group, this.ending, this.now));
    await group.sendOver(this.line);
  }

  collect<Entry>(writer: BatchWriter<Entry>, entry: Entry) {
    const entries = this.ending.batches.get(writer) ?? [];
    entries.push(entry);
    this.ending.batches.set(writer, entries);
  }

  onCommit(listener: () => void) {
    this.ending.commitListeners.push(listener);
  }
}

async function tryTransaction<Result>(context: Context, work: Work<Result>) {
  const pipeline = new Pipeline(await context.db.connections.connect());
  const ending: Ending = { batches: new Map(), commitListeners: [] };
  const tx = new OpenTransaction(context, pipeline, ending);

  let result: Result;
  try {
    result = await work(tx);
    await tx.together(async (tx) => {
      for (const [writer, entries] of ending.batches) await writer(tx, entries as never[]);
    });
    await pipeline.commit();
  } catch (error) {
    await pipeline.rollBack();
    throw error;
  }
  for (const listener of ending.commitListeners) listener();
  return result;
}
