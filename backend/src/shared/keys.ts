import { createHmac } from "node:crypto";

/** A digest that only this server can compute. One made for one purpose is useless for another. */
export const keyedHash = (secret: string, purpose: string, text: string) =>
  createHmac("sha256", secret).update(`${purpose}\n${text}`).digest();
