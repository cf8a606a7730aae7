import { hash, timingSafeEqual } from "node:crypto";
import type { RequestHandler } from "express";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { Refusal } from "../refusal";
import { bearerToken } from "./mountRoutes";

function measureDatabase(db: Database, register: Registry) {
  new Gauge({
    name: "rainpot_database_waiting",
    help: "Requests waiting for a database connection",
    registers: [register],
    collect() {
      this.set(db.connections.waitingCount);
    },
  });
  new Gauge({
    name: "rainpot_jobs",
    help: "Background jobs that are not done yet",
    labelNames: ["job", "state"],
    registers: [register],
    async collect() {
      const counts = await db.rows<{ job: string; state: string; count: number }>(
        `SELECT task_identifier AS job, count(*),
                CASE WHEN last_error IS NULL THEN 'queued' ELSE 'retrying' END AS state
         FROM graphile_worker.jobs GROUP BY job, state`,
      );
      this.reset();
      for (const { count, ...labels } of counts) this.set(labels, count);
    },
  });
}

const digest = (text: string) => hash("sha256", text, "buffer");

export function createMonitoring({ db, log, settings: { metricsToken } }: Context) {
  const register = new Registry();
  const durations = new Histogram({
    name: "rainpot_request_duration_seconds",
    help: "Time taken to answer a request",
    labelNames: ["method", "route", "status"],
    registers: [register],
  });
  measureDatabase(db, register);
  if (metricsToken) collectDefaultMetrics({ register });

  // An address can hold an invite code or a signature, so only the route's pattern is recorded.
  const recordRequest: RequestHandler = ({ method }, response, next) => {
    const stopTimer = durations.startTimer();
    response.on("finish", () => {
      const route = String(response.locals.route ?? "other");
      const status = response.statusCode;
      const ms = Math.round(stopTimer({ method, route, status }) * 1000);
      log.info({ method, route, status, ms }, "request");
    });
    next();
  };

  const showMetrics: RequestHandler = async (request, response) => {
    if (!metricsToken) throw new Refusal("unknown_route");
    if (!timingSafeEqual(digest(bearerToken(request)), digest(metricsToken))) {
      throw new Refusal("not_signed_in");
    }
    response.type(register.contentType).send(await register.metrics());
  };

  return { recordRequest, showMetrics };
}
