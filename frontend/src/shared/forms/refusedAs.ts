import type { ErrorCode } from "@rainpot/contract";
import type { MessageParams } from "@rainpot/contract/core";

/** The options with which a form's `refine` says beforehand what the server would answer. */
export const refusedAs = (code: ErrorCode, params?: MessageParams) => ({
  params: { code, params },
});
