import cookieParser from "cookie-parser";
import express from "express";
import type { Context } from "../context";
import { Refusal } from "../refusal";
import { browserRules } from "./browserRules";
import { answerFailures } from "./failures";
import { createMonitoring } from "./monitoring";
import { mountRoutes } from "./mountRoutes";
import type { Route } from "./route";
import { compressLongReplies } from "./sendAnswer";
import { webApp } from "./webApp";
import { wellKnownFiles } from "./wellKnown";

export function createApp(context: Context, routes: Route[], webAppDir: string) {
  const { settings } = context;
  const monitoring = createMonitoring(context);
  const app = express().disable("etag").set("trust proxy", settings.proxyHops);

  app.use(monitoring.recordRequest, ...browserRules(settings));
  app.use("/auth", cookieParser());
  mountRoutes(app, context, routes);

  app.use(compressLongReplies);
  app.get("/metrics", monitoring.showMetrics);
  app.get("/", (_request, response) => response.redirect(`${settings.appUrl}/`));
  app.use("/app", webApp(webAppDir));
  if (settings.legalDir) app.use("/legal", express.static(settings.legalDir));
  if (settings.wellKnownDir) app.use("/.well-known", wellKnownFiles(settings.wellKnownDir));

  app.use((_request, _response, next) => next(new Refusal("unknown_route")));
  app.use(answerFailures(context.log));
  return app;
}
