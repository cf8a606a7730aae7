import assert from "node:assert/strict";
import { api, errorReply } from "@rainpot/contract";
import { isNil, mapValues, omit, omitBy } from "es-toolkit";
import { z } from "zod";

const PATH_PARAM = /:(\w+)/g;

export class ApiFailure extends Error {
  constructor(route, status, { message, ...details }) {
    super(message);
    Object.assign(this, { route, status, ...details });
  }
}

function contentOf(endpoint, fields) {
  if (endpoint.body) {
    return { body: JSON.stringify(fields), headers: { "Content-Type": "application/json" } };
  }
  if (!endpoint.upload) return {};
  const body = new FormData();
  body.set("file", new Blob([fields.file]), fields.fileName ?? "upload");
  return { body };
}

export const paramsOf = ({ path }) => Array.from(path.matchAll(PATH_PARAM), ([, name]) => name);

export function requestOf(endpoint, input) {
  const params = paramsOf(endpoint);
  const path = endpoint.path.replace(PATH_PARAM, (_, name) => {
    assert.ok(name in input, `${endpoint.path} needs "${name}"`);
    return encodeURIComponent(input[name]);
  });
  const fields = omit(input, params);
  const query = endpoint.query
    ? `?${new URLSearchParams(omitBy(omit(fields, ["file"]), isNil))}`
    : "";
  return { path: path + query, ...contentOf(endpoint, fields) };
}

// Parsing drops what the schema does not name, so a leaked field shows as a difference.
function assertKeepsTo(schema, reply, route) {
  const parsed = schema.safeParse(reply);
  if (!parsed.success)
    assert.fail(`${route} breaks the contract:\n${z.prettifyError(parsed.error)}`);
  assert.deepEqual({ [route]: reply }, { [route]: JSON.parse(JSON.stringify(parsed.data)) });
  return reply;
}

async function replyOf(endpoint, route, response) {
  if (!response.ok) {
    const { error } = assertKeepsTo(errorReply, await response.json(), route);
    throw new ApiFailure(route, response.status, error);
  }
  if (endpoint.download) {
    return Object.assign(Buffer.from(await response.arrayBuffer()), { headers: response.headers });
  }
  return endpoint.reply && assertKeepsTo(endpoint.reply, await response.json(), route);
}

/**
 * One method for each endpoint, over real HTTP. It takes the path's parameters, query, body and
 * `file` in one object, and then `{ key, language, headers }`. A download is a Buffer with `headers`.
 */
export function createClient(serverUrl, accessToken) {
  const send = (path, { headers, ...options } = {}) =>
    fetch(serverUrl + path, {
      ...options,
      headers: omitBy({ Authorization: accessToken && `Bearer ${accessToken}`, ...headers }, isNil),
    });

  const methods = mapValues(api, (endpoint, route) => async (input = {}, options = {}) => {
    const { path, body, headers } = requestOf(endpoint, input);
    const response = await send(path, {
      method: endpoint.method,
      body,
      headers: {
        "Idempotency-Key": options.key,
        "Accept-Language": options.language,
        ...headers,
        ...options.headers,
      },
    });
    return replyOf(endpoint, route, response);
  });

  return { ...methods, fetch: send };
}
