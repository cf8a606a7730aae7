import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import type { Endpoint } from "@rainpot/contract";
import compression from "compression";
import type { Response } from "express";
import { JsonText } from "../database/json";
import type { Download } from "./route";

// Anything smaller arrives in one flight of packets anyway.
const COMPRESS_FROM_BYTES = 14 * 1024;

export const compressLongReplies = compression({ threshold: COMPRESS_FROM_BYTES });
const compress = promisify(compressLongReplies);

async function sendDownload(response: Response, type: string, { content, fileName }: Download) {
  await compress(response.req, response);
  if (fileName) response.attachment(fileName);
  response.type(type);
  if (Buffer.isBuffer(content)) {
    response.send(content);
    return;
  }
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const hasCallerLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!hasCallerLeft) throw error;
  });
}

// Most replies are short, and are spared the header work of `compression` and of `response.json`.
async function sendJson(response: Response, answer: unknown) {
  const json = answer instanceof JsonText ? answer.text : JSON.stringify(answer);
  const bytes = Buffer.byteLength(json);
  if (bytes >= COMPRESS_FROM_BYTES) await compress(response.req, response);
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Content-Length", bytes).end(json);
}

export async function sendAnswer(
  response: Response,
  { download, reply, status }: Endpoint,
  answer: unknown,
) {
  if (download) await sendDownload(response, download, answer as Download);
  else if (reply) await sendJson(response.status(status ?? 200), answer);
  else response.status(status ?? 204).end();
}
