import { pipeline } from "node:stream/promises";
import type { Endpoint } from "@rainpot/contract";
import { partition } from "es-toolkit";
import type { Express, Request, Response } from "express";
import type { Context } from "../context";
import { JsonText } from "../database/json";
import { readCall } from "./readCall";
import type { Download, Route } from "./route";
import { runRoute } from "./runRoute";

export const bearerToken = (request: Request) =>
  /^Bearer +(.+)/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";

async function sendDownload(response: Response, type: string, { content, fileName }: Download) {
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

async function send(response: Response, { download, reply, status }: Endpoint, answer: unknown) {
  if (download) await sendDownload(response, download, answer as Download);
  else if (answer instanceof JsonText) response.type("json").send(answer.text);
  else if (reply) response.status(status ?? 200).json(answer);
  else response.status(status ?? 204).end();
}

export function mountRoutes(app: Express, context: Context, routes: Route[]) {
  // Express tries routes one by one, and most requests are reads.
  for (const route of partition(routes, ({ endpoint }) => endpoint.method === "GET").flat()) {
    const { endpoint } = route;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    app[method](endpoint.path, async (request, response) => {
      response.locals.route = endpoint.path;
      response.setHeader("Cache-Control", "no-store");
      const caller =
        endpoint.access === "public"
          ? null
          : await context.accessTokens.verify(bearerToken(request));
      const call = await readCall(endpoint, caller, request, response);
      await send(response, endpoint, await runRoute(context, route, call));
    });
  }
}
