import type { RandomBelow } from "@rainpot/rules";
import type { Logger } from "pino";
import type { AccessTokens } from "./accessTokens";
import type { Database } from "./database/connection";
import type { Queryable } from "./database/queries";
import type { RateLimits } from "./rateLimits";
import type { Clock } from "./services/clock";
import type { Mailer } from "./services/mailer";
import type { PaymentService } from "./services/payments";
import type { PhotoStore } from "./services/photoStore";
import type { Settings } from "./settings";

/** The server's links to the outside, which each entry point chooses. */
export interface Services {
  clock: Clock;
  /** What juries are drawn with. */
  randomBelow: RandomBelow;
  mailer: Mailer;
  photoStore: PhotoStore;
  /** Null where the operator has not set payments up. */
  payments: PaymentService | null;
}

/** What the composition root hands to every feature. */
export interface Context extends Services {
  settings: Settings;
  log: Logger;
  db: Database;
  accessTokens: AccessTokens;
  rateLimits: RateLimits;
  /** Runs a locked pool's overdue steps. It spans subjects, so it is handed in from above them. */
  catchUpPool: (tx: Transaction, poolId: string) => Promise<void>;
}

/** Writes all that a transaction collected of one kind, in one statement. */
export type BatchWriter<Entry> = (db: Queryable, entries: Entry[]) => Promise<void>;

export interface Transaction extends Queryable {
  context: Context;
  /** Fixed when first read, which is after the pool's lock, so a pool's history stays in order. */
  readonly now: Date;
  /** The same transaction as of another instant, for a step that fell due earlier. */
  at(instant: Date): Transaction;
  /**
   * Sends what `write` runs as one statement. So none of it sees the rest, no row may be changed
   * twice, and foreign keys are checked at the end.
   */
  together(write: (tx: Transaction) => Promise<void>): Promise<void>;
  /** Hands the entry to `writer` just before the commit. */
  collect<Entry>(writer: BatchWriter<Entry>, entry: Entry): void;
  onCommit(listener: () => void): void;
}
