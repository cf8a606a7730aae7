import type { Endpoint } from "@rainpot/contract";
import { partition } from "es-toolkit";
import type { Express, Request } from "express";
import type { Context } from "../context";
import { readCall } from "./readCall";
import type { Route } from "./route";
import { runRoute } from "./runRoute";
import { sendAnswer } from "./sendAnswer";

export const bearerToken = (request: Request) =>
  /^Bearer +(.+)/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";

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
      await sendAnswer(response, endpoint, await runRoute(context, route, call));
    });
  }
}
