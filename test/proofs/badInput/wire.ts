import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { mapValues, omit, pick } from "es-toolkit";
import { paramsOf } from "../../support/client";

const HANG_MS = 30_000;

export const inUrl = (value) => encodeURIComponent(String(value).toWellFormed());

/** A JSON object, from fields that are JSON text already. */
export const jsonOf = (fields) =>
  `{${Object.entries(fields).map(([name, json]) => `${JSON.stringify(name)}:${json}`)}}`;

export const formWith = (file, otherParts = "") =>
  Buffer.concat([
    Buffer.from(otherParts),
    Buffer.from('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    file,
    Buffer.from("\r\n--part--\r\n"),
  ]);

/** A sound request in pieces. Each is encoded already, so that the encoding can be spoilt too. */
export function draftOf(endpoint, input, { accessToken }) {
  const rest = omit(input, [...paramsOf(endpoint), "file"]);
  const fields = mapValues(rest, (value) => JSON.stringify(value));
  const { file } = input;
  return {
    endpoint,
    params: mapValues(pick(input, paramsOf(endpoint)), inUrl),
    query: endpoint.query ? mapValues(rest, inUrl) : {},
    fields,
    file,
    content: (endpoint.body && jsonOf(fields)) ?? (file && formWith(file)) ?? "",
    headers: {
      Authorization: `Bearer ${accessToken}`,
      "Content-Type": file ? "multipart/form-data; boundary=part" : "application/json",
    },
  };
}

export function addressOf({ endpoint, params, query }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => params[name]);
  const pairs = Object.entries(query).map((pair) => pair.join("="));
  return `${path}?${pairs.join("&")}`;
}

/** Unlike fetch, this neither tidies the address nor objects to the headers. */
const open = (serverUrl, draft) =>
  request(serverUrl, {
    method: draft.endpoint.method,
    path: addressOf(draft),
    headers: { ...draft.headers, "Content-Length": Buffer.byteLength(draft.content) },
    signal: AbortSignal.timeout(HANG_MS),
  });

export async function send(serverUrl, draft) {
  const [response] = await once(open(serverUrl, draft).end(Buffer.from(draft.content)), "response");
  return { status: response.statusCode, reply: await text(response) };
}

/** Sends all but the last few bytes, and hangs up. */
export async function abandon(serverUrl, draft) {
  const call = open(serverUrl, draft);
  call.write(Buffer.from(draft.content).subarray(0, -20), () => call.destroy());
  await once(call, "error");
}
