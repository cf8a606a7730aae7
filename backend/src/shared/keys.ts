import { createHmac, createSecretKey } from "node:crypto";
import { memoize } from "es-toolkit";

const keyOf = memoize((secret: string) => createSecretKey(secret, "utf8"));

/** A digest that only this server can compute. One made for one purpose is useless for another. */
export const keyedHash = (secret: string, purpose: string, text: string) =>
  createHmac("sha256", keyOf(secret)).update(`${purpose}\n${text}`).digest();
