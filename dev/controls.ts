import { createServer } from "node:http";
import { category, errorTable, lossRate } from "@rainpot/contract";
import { limitAsync } from "es-toolkit";
import express, {
  Router,
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
} from "express";
import { z } from "zod";
import { listLossRates, setLossRate } from "../backend/src/features/quotes/lossRates";
import { listen, stopListening } from "../backend/src/shared/http/listening";
import { Refusal } from "../backend/src/shared/refusal";
import { ControlRefusal } from "./controlRefusal";
import { LOOPBACK } from "./ports";
import { resetData, type Seed } from "./reset";
import { sampleControls } from "./sample/controls";
import type { StandInServer } from "./standInServer";
import { APPROVAL_PATH, paymentControls } from "./standIns/paymentsControls";
import { timerEvents } from "./standIns/timerEvents";
import { readDevState, saveClock } from "./state";

const CENTURY_HOURS = 100 * 366 * 24;
const clockMove = z.object({ advanceHours: z.number().min(0).max(CENTURY_HOURS) });
const rateChange = z.object({ category, lossRate });

const refuse = (response: Response, status: number, code: string, message: string) =>
  response.status(status).json({ error: { code, message } });

// Any web page that is open on this machine can send requests to loopback.
const keepOtherSitesOut: RequestHandler = (request, response, next) => {
  const isForeignWrite = request.method !== "GET" && request.get("Sec-Fetch-Site") === "cross-site";
  if (["localhost", LOOPBACK].includes(request.hostname) && !isForeignWrite) next();
  else refuse(response, 403, "access_denied", "Open the controls as localhost.");
};

const answerFailures: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  response,
  _next,
) => {
  if (error instanceof z.ZodError) refuse(response, 400, "invalid_input", z.prettifyError(error));
  else if (error instanceof ControlRefusal) refuse(response, 409, error.code, error.message);
  else if (error instanceof Refusal) refuse(response, 409, error.code, errorTable[error.code].en);
  else refuse(response, error.status ?? 500, "control_failed", error.message);
};

function dataControls(server: StandInServer, seed: Seed) {
  const { db, clock } = server;
  const inTurn = limitAsync((work: () => Promise<unknown>) => work(), 1);

  async function advanceClock(hours: number) {
    await server.finishJobs();
    clock.advance(hours);
    await saveClock(server);
    await server.finishJobs();
  }

  const changeOwnData = (work: () => Promise<unknown>) =>
    inTurn(async () => {
      if (!(await readDevState(server)).isDisposable) {
        const message = "This database was not set up by npm run dev, so it is left alone.";
        throw new ControlRefusal("foreign_database", message);
      }
      const result = await work();
      await server.finishJobs();
      return result;
    });

  return Router()
    .use(sampleControls(server, changeOwnData))
    .get("/clock", (_request, response) => response.json({ now: clock.now() }))
    .post("/clock", async (request, response) => {
      const { advanceHours } = clockMove.parse(request.body);
      await inTurn(() => advanceClock(advanceHours));
      response.json({ now: clock.now() });
    })
    .get("/loss-rates", async (_request, response) =>
      response.json({ items: await listLossRates(db) }),
    )
    .put("/loss-rates/:category", async (request, response) => {
      const change = rateChange.parse({ ...request.body, ...request.params });
      await setLossRate(db, change.category, change.lossRate);
      response.json(change);
    })
    .post("/reset", async (_request, response) => {
      await changeOwnData(() => resetData(server, seed));
      response.json({ now: clock.now() });
    });
}

export async function startControls(server: StandInServer, port: number, seed: Seed) {
  const timer = timerEvents(server.context);
  const app = express()
    .use(keepOtherSitesOut, express.json())
    .get("/", (_request, response) =>
      response.sendFile("controls.html", { root: import.meta.dirname }),
    )
    .get("/app", (_request, response) => response.redirect(`${server.context.settings.appUrl}/`))
    .use(
      dataControls(server, seed),
      paymentControls(server.payments),
      server.smtp.routes,
      timer.routes,
    )
    .use(answerFailures);

  const listener = createServer(app);
  const url = `http://localhost:${await listen(listener, { port, host: LOOPBACK }, "DEV_PORT")}`;
  server.payments.setApprovalPage(url + APPROVAL_PATH);

  return {
    url,
    stop() {
      timer.stop();
      return stopListening(listener);
    },
  };
}
