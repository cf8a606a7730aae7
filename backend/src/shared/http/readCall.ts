import { promisify } from "node:util";
import { checkInput, id, MAX_BODY_BYTES, type Endpoint } from "@rainpot/contract";
import { isPlainObject, mapValues, memoize, omit } from "es-toolkit";
import { json, type Request, type Response } from "express";
import multer from "multer";
import { z } from "zod";
import type { Caller } from "../accessTokens";
import { Refusal } from "../refusal";
import { InvalidInput } from "./failures";
import { languageOf } from "./language";

// A nested field name such as a[4000000000] would make multer walk a list of that length.
const FORM_LIMITS = { files: 1, parts: 10, fieldSize: 1024, fieldNestingDepth: 0 };
const MEGABYTE = 1024 * 1024;

const jsonParser = memoize((limit: number) => promisify(json({ limit })));

const uploadParser = memoize((fileSize: number) =>
  promisify(multer({ limits: { ...FORM_LIMITS, fileSize } }).single("file")),
);

/** Many clients write a field that they leave out as null. It stays only where it means "none". */
function withoutBlanks(schema: z.ZodType, body: unknown) {
  if (!(schema instanceof z.ZodObject) || !isPlainObject(body)) return body;
  if (!Object.values(body).includes(null)) return body;
  const blanks = Object.entries<z.ZodType>(schema.shape)
    .filter(([name, field]) => body[name] === null && !field.safeParse(null).success)
    .map(([name]) => name);
  return omit(body, blanks);
}

function parse(schema: z.ZodType, input: unknown) {
  const checked = checkInput(schema, withoutBlanks(schema, input));
  if (!checked.ok) throw new InvalidInput(checked.problems);
  return checked.value;
}

// An id that cannot exist is answered like one that is someone else's.
const readParams = (request: Request) =>
  mapValues(request.params as Record<string, string>, (value, name) => {
    if (name !== "id" && !name.endsWith("Id")) return value;
    if (!id.safeParse(value).success) throw new Refusal("access_denied");
    return value.toLowerCase();
  });

async function readJson(request: Request, response: Response, maxBytes = MAX_BODY_BYTES) {
  await jsonParser(maxBytes)(request, response);
  if (request.body !== undefined) return request.body as unknown;
  const isOtherContent = request.is("json") === false && request.get("Content-Length") !== "0";
  if (isOtherContent) throw new Refusal("not_json");
  return {};
}

async function readFile(request: Request, response: Response, maxBytes: number) {
  await uploadParser(maxBytes)(request, response).catch((error: unknown) => {
    throw error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new Refusal("file_too_large", {
          field: "file",
          params: { megabytes: Math.round(maxBytes / MEGABYTE) },
        })
      : new Refusal("not_one_file", { field: "file" });
  });
  if (!request.file) throw new Refusal("not_one_file", { field: "file" });
  return request.file.buffer;
}

/** Parses a request as its endpoint declares, giving what routes know as a `Call`. */
export async function readCall(
  { query, body, upload, maxBodyBytes }: Endpoint,
  caller: Caller | null,
  request: Request,
  response: Response,
) {
  return {
    userId: caller?.userId ?? null,
    sessionId: caller?.sessionId ?? null,
    params: readParams(request),
    query: query && parse(query, request.query),
    body: body && parse(body, await readJson(request, response, maxBodyBytes)),
    file: upload && (await readFile(request, response, upload.maxBytes)),
    idempotencyKey: request.get("Idempotency-Key"),
    language: () => languageOf(request),
    http: { request, response },
  };
}

export type AnyCall = Awaited<ReturnType<typeof readCall>>;
