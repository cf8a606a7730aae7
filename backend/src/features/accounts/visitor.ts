import type { Context, Transaction } from "../../shared/context";
import { addRecord, findRecord, requestKey } from "../../shared/http/requestRecords";

/**
 * A caller who is not signed in. Their answers hold tokens, so a request is recorded without its
 * answer, and a repeat is signed in afresh.
 */
export interface Visitor {
  network: string;
  idempotencyKey?: string;
}

type Action = "sign_up" | "request_reset" | "reset_password";

/** False for a repeat. */
export async function recordRequest(
  tx: Transaction,
  { idempotencyKey }: Visitor,
  userId: string,
  action: Action,
) {
  if (!idempotencyKey) return true;
  return addRecord(tx, requestKey(tx.context.settings.secret, userId, idempotencyKey, action));
}

export async function isRepeat(
  { db, settings }: Context,
  { idempotencyKey }: Visitor,
  userId: string,
  action: Action,
) {
  if (!idempotencyKey) return false;
  return Boolean(await findRecord(db, requestKey(settings.secret, userId, idempotencyKey, action)));
}
