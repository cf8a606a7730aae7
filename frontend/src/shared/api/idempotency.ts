import { nanoid } from "@reduxjs/toolkit";

interface Write {
  method?: string;
  url?: string;
  data?: unknown;
}

const routeOf = ({ method, url }: Write) => `${method} ${url}`;

/**
 * Gives each write a key by which the server knows a repeat. A write keeps its key while its outcome
 * is unknown, so a double tap, or a retry after a lost reply, happens once.
 */
export function createIdempotencyKeys() {
  const unanswered = new Map<string, { body: string; key: string }>();
  return {
    keyFor(write: Write) {
      if (write.data instanceof FormData) return nanoid();
      const body = JSON.stringify(write.data ?? null);
      const earlier = unanswered.get(routeOf(write));
      const key = earlier?.body === body ? earlier.key : nanoid();
      unanswered.set(routeOf(write), { body, key });
      return key;
    },
    answered: (write: Write) => unanswered.delete(routeOf(write)),
  };
}
