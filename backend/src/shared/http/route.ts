import type { Readable } from "node:stream";
import type { Endpoint, Language, ParamsOf, Parsed, Wire } from "@rainpot/contract";
import type { Request, Response } from "express";
import type { Context, Transaction } from "../context";
import type { JsonText } from "../database/json";

/** A request once the contract has parsed it. A path's `id` or `…Id` is a well-formed UUID. */
export interface Call<E extends Endpoint> {
  userId: E["access"] extends "public" ? null : string;
  sessionId: E["access"] extends "public" ? null : string;
  params: ParamsOf<E>;
  query: Parsed<E, "query">;
  body: Parsed<E, "body">;
  file: E extends { upload: object } ? Buffer : undefined;
  idempotencyKey: string | undefined;
  language: () => Language;
  /** For cookies and the caller's address. */
  http: { request: Request; response: Response };
}

export interface Download {
  content: Readable | Buffer;
  /** With a name, browsers save the file rather than show it. */
  fileName?: string;
}

/** A reply may hold its timestamps as dates, or as the text that they are sent as. */
type Answer<E extends Endpoint> = E extends { download: string }
  ? Download
  : E extends { reply: object }
    ? Parsed<E, "reply"> | Wire<E, "reply"> | (E["method"] extends "GET" ? JsonText : never)
    : unknown;

export interface PlainRoute {
  endpoint: Endpoint;
  answer: (context: Context, call: never) => unknown;
}

export interface WriteRoute {
  endpoint: Endpoint;
  /** Runs in one transaction with the record of the request's Idempotency-Key. */
  change: (tx: Transaction, call: never) => Promise<unknown>;
  /** Runs outside any transaction, and has the last word. */
  afterCommit?: (context: Context, call: never) => Promise<unknown>;
}

export type Route = PlainRoute | WriteRoute;

/** A read, or a route whose service opens its own transactions. */
export const respond = <E extends Endpoint>(
  endpoint: E,
  answer: (context: Context, call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route => ({ endpoint, answer });

/** A write that happens once per Idempotency-Key. */
export const write = <E extends Endpoint>(
  endpoint: E,
  change: (tx: Transaction, call: Call<E>) => Promise<Answer<E>>,
): Route => ({ endpoint, change });

/**
 * A write that then calls an outside service. A repeat that arrives before `afterCommit` has
 * finished runs it too.
 */
export const writeThen = <E extends Endpoint>(
  endpoint: E,
  change: (tx: Transaction, call: Call<E>) => Promise<void>,
  afterCommit: (context: Context, call: Call<E>) => Promise<Answer<E>>,
): Route => ({ endpoint, change, afterCommit });
