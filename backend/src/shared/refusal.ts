import type { ErrorCode, MessageParams } from "@rainpot/contract";

/** An expected "no". With `field`, the message also shows under that field of the form. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: { field?: string; params?: MessageParams } = {},
  ) {
    super(code);
  }
}
