import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { startControls } from "../../dev/controls";
import { freePort, LOOPBACK } from "../../dev/ports";
import { prepareDevState } from "../../dev/state";
import { createClient } from "../support/client";
import { control } from "../support/controls";
import { createScratchDatabase } from "../support/database";
import { poolDetails } from "../support/pools";
import { startProgram } from "../support/program";
import { startTestServer } from "../support/testServer";

const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
const ENTRY = join(import.meta.dirname, "../../dev/main.ts");
const LOGIN = { email: "kim@example.org", password: "two umbrellas" };
const POOL = poolDetails({ name: "Choir", category: "eyewear" });

let folder;
const startDev = (env) =>
  startProgram(["--import", TSX, ENTRY], { DEV_SEED: "none", ...env }, folder);

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "rainpot-dev-"));
  return () => rm(folder, { recursive: true });
});

test("without a database, two lines say what was tried and what to set", async () => {
  const address = `${LOOPBACK}:${await freePort()}`;
  const { exitCode, output } = await startDev({
    DATABASE_URL: `postgres://kim:hunter2@${address}/rainpot`,
  }).ended;

  expect(exitCode).toBe(1);
  expect(output.trim().split("\n")).toEqual([
    expect.stringContaining(`kim@${address}`),
    expect.stringContaining("DATABASE_URL"),
  ]);
});

test("a database that was set up elsewhere is not reset", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const kim = await server.signUp();
  await prepareDevState(server.environment.DATABASE_URL);
  const controls = await startControls(server, 0, "none");
  onTestFinished(controls.stop);

  expect((await control(controls.url, "POST /reset")).status).toBe(409);
  expect((await kim.getMe()).id).toBe(kim.id);
});

describe("the development server", () => {
  let env, dev, kim, pool;
  const steer = (route, fields) => control(`http://localhost:${env.DEV_PORT}`, route, fields);
  const daysAhead = ({ now }) => Math.round(Math.abs(Date.parse(now) - Date.now()) / 86_400_000);

  async function start() {
    dev = startDev(env);
    await dev.untilPrinted("Controls");
  }

  async function signUp() {
    const url = `http://localhost:${env.PORT}`;
    return createClient(url, (await createClient(url).signUp(LOGIN)).accessToken);
  }

  beforeAll(async () => {
    const missing = await createScratchDatabase();
    await missing.drop();
    env = { DATABASE_URL: missing.url, PORT: await freePort(), DEV_PORT: await freePort() };
    await start();
    kim = await signUp();
    pool = await kim.createPool(POOL);
    return () => dev.stop().then(missing.drop);
  });

  test("sets loss rates and shows mail", async () => {
    await steer("PUT /loss-rates/eyewear", { lossRate: 0.7 });
    await steer("POST /clock", { advanceHours: 0 });

    expect((await kim.createPool(POOL)).minMembers).toBe(6);
    expect((await steer(`GET /mail?to=${LOGIN.email}`)).items).toMatchObject([
      { to: LOGIN.email, subject: "Confirm your e-mail address" },
    ]);
  });

  test.each([
    ["POST /clock", { advanceHours: -1 }],
    ["PUT /loss-rates/hats", { lossRate: 0.5 }],
    ["PUT /payments", { outcome: "maybe" }],
    ["PUT /timer-events", {}],
  ])("refuses %s with %j", async (route, fields) => {
    expect((await steer(route, fields)).status).toBe(400);
  });

  test("moves the calendar, and keeps it and the sign-ins over a restart", async () => {
    expect(daysAhead(await steer("POST /clock", { advanceHours: 31 * 24 }))).toBe(31);
    expect((await dev.stop()).exitCode).toBe(0);
    await start();

    expect(daysAhead(await steer("GET /clock"))).toBe(31);
    expect((await kim.getPool({ id: pool.id })).status).toBe("cancelled");
  });

  test("starts afresh on a reset", async () => {
    expect(daysAhead(await steer("POST /reset"))).toBe(0);

    expect((await (await signUp()).createPool(POOL)).lossRate).toBe(0.1);
  });
});
