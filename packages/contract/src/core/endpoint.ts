import type { z } from "zod";

/**
 * Who may call an endpoint. "owner" is the member whose record the path names: the item's owner,
 * the post's author or the claimant.
 */
export type Access = "public" | "user" | "member" | "organizer" | "owner" | "juror";

export const MAX_BODY_BYTES = 128 * 1024;

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a body that may be larger than `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** The request is multipart, with one file in the field `file`. */
  upload?: { maxBytes: number };
  /** Without a reply or a download, the answer is 204. */
  reply?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  download?: string;
  status?: 201 | 202;
}

export const defineEndpoints = <const T extends Record<string, Endpoint>>(endpoints: T) =>
  endpoints;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;

type Part = "query" | "body" | "reply";

/** A part of an exchange as it travels in JSON, which is how the app sees it. */
export type Wire<E extends Endpoint, P extends Part> =
  E extends Record<P, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** The same part as the server holds it: defaults filled in, timestamps as dates. */
export type Parsed<E extends Endpoint, P extends Part> =
  E extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
