import { nanoid } from "@reduxjs/toolkit";

/**
 * Gives each write a key by which the server knows a repeat. A write keeps its key while its outcome
 * is unknown, so a double tap, or a retry after a lost reply, happens once.
 */
export function createIdempotencyKeys() {
  let unanswered: { write: string; key: string } | undefined;
  return {
    keyFor({ method, url, data }: { method?: string; url?: string; data?: unknown }) {
      if (data instanceof FormData) return nanoid();
      const write = JSON.stringify([method, url, data]);
      if (unanswered?.write !== write) unanswered = { write, key: nanoid() };
      return unanswered.key;
    },
    answered(key: unknown) {
      if (unanswered?.key === key) unanswered = undefined;
    },
  };
}
