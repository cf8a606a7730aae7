import {
  errorTable,
  type ErrorCode,
  type ErrorKind,
  type ErrorReply,
  type FieldProblem,
  type Language,
  type MessageParams,
} from "@rainpot/contract";
import { mapValues } from "es-toolkit";
import type { ErrorRequestHandler } from "express";
import pg from "pg";
import type { Logger } from "pino";
import { translate } from "../i18n/translate";
import { Refusal } from "../refusal";
import { languageOf } from "./language";

const STATUS: Record<ErrorKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_fast: 429,
  internal: 500,
  unavailable: 503,
};

export class InvalidInput extends Refusal {
  constructor(readonly problems: Record<string, FieldProblem>) {
    super("invalid_input");
  }
}

// SQLSTATE classes: connection, deadlock, resources, shutdown.
const PASSING_SQL_STATE = /^(08|40|53|57)/;
// pg gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

function isOutage(error: Error) {
  if (error instanceof pg.DatabaseError) return PASSING_SQL_STATE.test(error.code ?? "");
  return (
    error instanceof AggregateError || "syscall" in error || LOST_CONNECTION.test(error.message)
  );
}

function toRefusal(error: Error & { status?: number }, log: Logger) {
  if (error instanceof Refusal) return error;
  // Express and its parsers mark the caller's mistakes with a status.
  if (error.status === 413) return new Refusal("request_too_large");
  if (error.status === 404) return new Refusal("unknown_route");
  if (error.status && error.status < 500) return new Refusal("unreadable_request");
  log.error({ err: error }, "request failed");
  return new Refusal(isOutage(error) ? "temporarily_unavailable" : "internal_error");
}

function describe(refusal: Refusal, language: Language): ErrorReply {
  const word = ({ code, params }: { code: ErrorCode; params?: MessageParams }) =>
    translate(errorTable[code], language, params);
  const { code } = refusal;
  const { field, params } = refusal.details;
  const message = word({ code, params });
  if (refusal instanceof InvalidInput) {
    return { error: { code, message, fields: mapValues(refusal.problems, word) } };
  }
  return { error: { code, message, params, fields: field ? { [field]: message } : undefined } };
}

export const answerFailures =
  (log: Logger): ErrorRequestHandler =>
  (error: Error, request, response, _next) => {
    const refusal = toRefusal(error, log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { kind } = errorTable[refusal.code];
    const minutes = refusal.details.params?.minutes;
    if (kind === "too_fast" && minutes) response.set("Retry-After", String(Number(minutes) * 60));
    if (kind === "unauthenticated") response.set("WWW-Authenticate", "Bearer");
    response
      .status(STATUS[kind])
      .set("Cache-Control", "no-store")
      .type("json")
      .json(describe(refusal, languageOf(request)));
  };
