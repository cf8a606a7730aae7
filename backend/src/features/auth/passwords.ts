import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { once } from "es-toolkit";
import { heavyWork } from "../../shared/heavyWork";

/** Argon2id, at the cost that OWASP recommends. */
export const hashPassword = heavyWork((password: string) =>
  hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 }),
);

const decoyHash = once(() => hashPassword(randomUUID()));

/** Takes as long without an account as with one, so the time taken tells nothing. */
export const isRightPassword = heavyWork(
  async (password: string, passwordHash: string | undefined) =>
    verify(passwordHash ?? (await decoyHash()), password),
);
