import type { Endpoint, ParamsOf, Wire } from "@rainpot/contract/core";
import { http } from "./http";

type PartOf<E extends Endpoint, Part extends "query" | "body"> =
  E extends Record<Part, unknown>
    ? object extends Wire<E, Part>
      ? Partial<Record<Part, Wire<E, Part>>>
      : Record<Part, Wire<E, Part>>
    : unknown;

type Parts<E extends Endpoint> = ParamsOf<E> &
  PartOf<E, "query"> &
  (E extends { upload: object } ? { body: FormData } : PartOf<E, "body">);

/** The path's parameters by name, beside `query` and `body`. Left out where none is required. */
export type Args<E extends Endpoint> = object extends Parts<E> ? Parts<E> | void : Parts<E>;

export type Reply<E extends Endpoint> = E extends { reply: object } ? Wire<E, "reply"> : null;

type AnyParts = { query?: object; body?: unknown } & Record<string, unknown>;

export const pathOf = (endpoint: Endpoint, params: Record<string, unknown>) =>
  endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));

export async function request<E extends Endpoint>(endpoint: E, args: Args<E>, cursor?: string) {
  const { query, body, ...params } = (args ?? {}) as AnyParts;
  const response = await http.request<unknown>({
    method: endpoint.method,
    url: pathOf(endpoint, params),
    params: { ...query, cursor },
    data: body,
    anonymous: endpoint.access === "public",
  });
  return (endpoint.reply ? response.data : null) as Reply<E>;
}
