import { Logger as QueueLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Passes on the queue's own troubles. A job's failure is logged where it is caught. */
export const queueLogger = (log: Logger) =>
  new QueueLogger(() => (level: string, message, meta) => {
    const isTrouble = (level === "error" || level === "warning") && !meta?.failure;
    log[isTrouble ? "warn" : "debug"](message);
  });
