import { hash } from "node:crypto";
import type { Context } from "../context";
import { Refusal } from "../refusal";
import { inTransaction } from "../transaction";
import type { AnyCall } from "./readCall";
import {
  addRecord,
  confirmWrite,
  findRecord,
  isUnconfirmed,
  replaceAnswer,
  requestKey,
  type RequestKey,
} from "./requestRecords";
import type { PlainRoute, Route, WriteRoute } from "./route";

function keyOf({ settings }: Context, { endpoint }: Route, call: AnyCall) {
  const { userId, idempotencyKey, params, query, body, file } = call;
  if (endpoint.method === "GET" || !userId || !idempotencyKey) return undefined;
  const request = [
    endpoint.method,
    endpoint.path,
    params,
    query,
    body,
    file && hash("sha256", file),
  ];
  return requestKey(settings.secret, userId, idempotencyKey, request);
}

/**
 * Repeats are rare, so a write does not look for one first. A repeat is either refused by the
 * rules or cannot add its record; both roll it back, and only then is the first answer fetched.
 */
async function commitOnce(context: Context, route: WriteRoute, call: AnyCall, key?: RequestKey) {
  try {
    return await inTransaction(context, async (tx) => {
      const reply = await route.change(tx, call as never);
      const answer = { reply, isUnfinished: route.afterCommit !== undefined };
      if (call.sessionId) await confirmWrite(tx, call.sessionId, key, answer);
      return answer;
    });
  } catch (failure) {
    const error = isUnconfirmed(failure) ? new Refusal("not_signed_in") : failure;
    const first = key && error instanceof Refusal && (await findRecord(context.db, key));
    if (!first) throw error;
    return first;
  }
}

async function runWrite(context: Context, route: WriteRoute, call: AnyCall, key?: RequestKey) {
  const committed = await commitOnce(context, route, call, key);
  if (!committed.isUnfinished) return committed.reply;
  const reply = await route.afterCommit?.(context, call as never);
  if (key) await replaceAnswer(context.db, key, { reply });
  return reply;
}

async function runPlain(context: Context, route: PlainRoute, call: AnyCall, key?: RequestKey) {
  const first = key && (await findRecord(context.db, key));
  if (first) return first.reply;
  const reply = await route.answer(context, call as never);
  if (!key || (await addRecord(context.db, key, { reply }))) return reply;
  return (await findRecord(context.db, key))?.reply ?? reply;
}

/** Gives a route's answer, or the first answer to the same Idempotency-Key. */
export function runRoute(context: Context, route: Route, call: AnyCall): Promise<unknown> {
  const key = keyOf(context, route, call);
  return "change" in route
    ? runWrite(context, route, call, key)
    : runPlain(context, route, call, key);
}
