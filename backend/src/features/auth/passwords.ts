import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { limitAsync, once } from "es-toolkit";

// A burst of sign-ups must leave threads and cores for everyone else.
const HASHES_AT_ONCE = 2;

/** Argon2id, at the cost that OWASP recommends. */
export const hashPassword = limitAsync(
  (password: string) => hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 }),
  HASHES_AT_ONCE,
);

const decoyHash = once(() => hashPassword(randomUUID()));

/** Takes as long without an account as with one, so the time taken tells nothing. */
export const isRightPassword = limitAsync(
  async (password: string, passwordHash: string | undefined) =>
    verify(passwordHash ?? (await decoyHash()), password),
  HASHES_AT_ONCE,
);
