import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { api } from "@rainpot/contract";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { withConnection } from "../../backend/src/shared/database/connection";
import { freePort, LOOPBACK } from "../../dev/ports";
import { startSmtpSink } from "../../dev/standIns/smtpSink";
import { createClient } from "../support/client";
import { createScratchDatabase } from "../support/database";
import { poolDetails } from "../support/pools";
import { startProgram } from "../support/program";

const BACKEND = join(import.meta.dirname, "../../backend");
const APP_LINK_FILES = ["assetlinks.json", "apple-app-site-association"];
const METRICS_TOKEN = "m".repeat(32);
const PASSWORD = "two umbrellas";
const POOL = poolDetails({ name: "Choir", category: "eyewear" });

const FORGETFUL_PROVIDER = `
  const receipt = async () => ({ id: crypto.randomUUID(), status: "active" });
  export default { createMandate: receipt, charge: receipt, payOut: receipt, status: async () => "active" };`;

let folder, env, smtp, first, second;

const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });
const run = (program, variables, ...args) =>
  startProgram([join(BACKEND, "dist", program), ...args], variables, folder);
const admin = (...args) => run("admin.js", env, ...args).ended;

async function startServer(variables) {
  const PORT = await freePort();
  const program = run("main.js", { ...env, ...variables, PORT });
  await program.untilPrinted("listening");
  const url = `http://${LOOPBACK}:${PORT}`;
  return { ...program, url, anonymous: createClient(url) };
}

async function signUp(email) {
  const { accessToken } = await first.anonymous.signUp({ email, password: PASSWORD });
  return {
    accessToken,
    onFirst: createClient(first.url, accessToken),
    onSecond: createClient(second.url, accessToken),
  };
}

beforeAll(async () => {
  expect(await startProgram(["build.js"], {}, BACKEND).ended).toEqual({ exitCode: 0, output: "" });
  const database = await createScratchDatabase();
  smtp = await startSmtpSink();
  folder = await mkdtemp(join(tmpdir(), "rainpot-operator-"));
  await mkdir(join(folder, "legal"));
  await writeFile(join(folder, "legal/Privacy.html"), "We keep little.");
  await mkdir(join(folder, ".well-known"));
  for (const name of APP_LINK_FILES)
    await writeFile(join(folder, ".well-known", name), `"${name}"`);
  await writeFile(join(folder, "payments.mjs"), FORGETFUL_PROVIDER);
  await writeFile(join(folder, "unfinished.mjs"), "export default { charge() {}, status() {} };");
  env = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "2",
    APP_SECRET: "s".repeat(32),
    PUBLIC_URL: "https://rainpot.example.org/",
    HOST: LOOPBACK,
    SMTP_URL: smtp.url,
    MAIL_FROM: "rainpot@example.org",
    UPLOAD_DIR: "photos",
    PAYMENT_MODULE: "payments.mjs",
  };
  [first, second] = await Promise.all([
    startServer({ METRICS_TOKEN, LEGAL_DIR: "legal", WELL_KNOWN_DIR: ".well-known" }),
    startServer({ PAYMENT_MODULE: "" }),
  ]);
  return async () => {
    await Promise.all([first.stop(), second.stop()]);
    await Promise.all([database.drop(), smtp.stop(), rm(folder, { recursive: true })]);
  };
});

describe("starting", () => {
  test("names every problem with the settings, and shows none of their values", async () => {
    const { exitCode, output } = await run("main.js", {
      APP_SECRET: "hunter2",
      PUBLIC_URL: "rainpot.example.org",
      PORT: "eighty",
    }).ended;

    expect(exitCode).toBe(1);
    expect(output.match(/(?<=^ {2})\w+/gm)).toEqual([
      "DATABASE_URL",
      "APP_SECRET",
      "PUBLIC_URL",
      "SMTP_URL",
      "MAIL_FROM",
      "UPLOAD_DIR",
      "PORT",
    ]);
    expect(output).not.toContain("hunter2");
  });

  test("says what a payment module lacks", async () => {
    expect(await run("main.js", { ...env, PAYMENT_MODULE: "unfinished.mjs" }).ended).toEqual({
      exitCode: 1,
      output: "The default export of PAYMENT_MODULE lacks createMandate, payOut.\n",
    });
  });
});

describe("a running server", () => {
  test.each(APP_LINK_FILES)("serves the operator's %s as JSON", async (name) => {
    const response = await first.anonymous.fetch(`/.well-known/${name}`, { redirect: "error" });

    expect(response.headers.get("Content-Type")).toContain("application/json");
    expect(await response.json()).toBe(name);
  });

  test("tells the app about its payments and legal pages", async () => {
    expect(await first.anonymous.getServerInfo()).toMatchObject({
      paymentsEnabled: true,
      legalPages: [{ page: "privacy", url: "https://rainpot.example.org/legal/Privacy.html" }],
    });
    expect(await (await first.anonymous.fetch("/legal/Privacy.html")).text()).toBe(
      "We keep little.",
    );
    expect(await second.anonymous.getServerInfo()).toMatchObject({
      paymentsEnabled: false,
      legalPages: [],
    });
  });

  test("leads from its root to the app", async () => {
    const response = await first.anonymous.fetch("/", { redirect: "manual" });

    expect(response.headers.get("Location")).toBe("https://rainpot.example.org/app/");
  });

  test("describes every endpoint in OpenAPI", async () => {
    const { paths } = JSON.parse(await first.anonymous.getOpenApiDocument());
    const operations = Object.values(paths).flatMap(Object.values);

    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
      Object.keys(api).sort(),
    );
    expect(
      paths["/auth/signup"].post.requestBody.content["application/json"].schema.required,
    ).toEqual(["email", "password"]);
  });

  test("shows metrics only to the holder of the token", async () => {
    const scrape = (token) => createClient(first.url, token).fetch("/metrics");
    await first.anonymous.getHealth();

    expect((await scrape("a guess")).status).toBe(401);
    expect(await (await scrape(METRICS_TOKEN)).text()).toContain(
      'rainpot_request_duration_seconds_count{method="GET",route="/health",status="200"} 1',
    );
  });

  test("streams downloads, with the fonts that the PDF needs", async () => {
    const { onFirst } = await signUp("books@example.org");
    const { id } = await onFirst.createPool(POOL);
    const response = await onFirst.fetch(`/pools/${id}/statement.pdf`);

    expect(response.headers.get("Content-Disposition")).toMatch(/^attachment;.*\.pdf/);
    expect(await response.text()).toMatch(/^%PDF.*%%EOF/s);
  });

  test("sends mail in the background", async () => {
    await signUp("mail@example.org");

    await eventually(() => expect(smtp.mailTo("mail@example.org")).toHaveLength(1));
  });
});

describe("two processes", () => {
  test("share sign-ins and their end", async () => {
    const { onFirst, onSecond } = await signUp("both@example.org");
    expect(await onSecond.getMe()).toEqual(await onFirst.getMe());
    await onFirst.signOutEverywhere();

    await expect(onSecond.createPool(POOL)).rejects.toMatchObject({ status: 401 });
    await eventually(() => expect(onSecond.getMe()).rejects.toMatchObject({ status: 401 }));
  });

  test("share rate limits", async () => {
    const askOn = ({ anonymous }) => anonymous.requestPasswordReset({ email: "ghost@example.org" });
    for (const server of [first, second, first, second, first]) await askOn(server);

    await expect(askOn(second)).rejects.toMatchObject({ status: 429 });
  });
});

describe("the operator", () => {
  test("sets a loss rate, which the next quote uses", async () => {
    expect((await admin("set-loss-rate", "Eyewear", "0,8")).output).toMatch(/^eyewear +0\.8$/m);

    const { onFirst } = await signUp("quote@example.org");
    expect((await onFirst.createPool(POOL)).minMembers).toBe(5);
  });

  test("is told what is wrong with the arguments", async () => {
    expect(await admin("set-loss-rate", "hats", "12")).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^CATEGORY: Choose one of: electronics.*\nRATE: /),
    });
  });

  test("finds a fund that disagrees with its ledger", async () => {
    const { onFirst } = await signUp("audit@example.org");
    const { id } = await onFirst.createPool(POOL);
    expect(await admin("audit")).toEqual({ exitCode: 0, output: "The books are in order.\n" });

    await withConnection(env.DATABASE_URL, (db) =>
      db.query("UPDATE pools SET fund_balance = 1 WHERE id = $1", [id]),
    );
    expect(await admin("audit")).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`Pool ${id}, fund balance`),
    });
  });

  test("learns that a payment module ignores its keys", async () => {
    expect(await admin("check-payments", "kim@example.org")).toEqual({
      exitCode: 1,
      output: expect.stringContaining("the same key gave another id"),
    });
  });
});

describe("stopping", () => {
  test("finishes the request under way", async () => {
    const { onSecond } = await signUp("late@example.org");
    const [renamed, stopped] = await withConnection(env.DATABASE_URL, async (db) => {
      await db.query("BEGIN; SELECT FROM users FOR NO KEY UPDATE");
      const request = onSecond.updateMe({ displayName: "Just in time" });
      const heldUp = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))";
      await eventually(async () => expect((await db.query(heldUp)).rowCount).not.toBe(0));
      const stopping = second.stop();
      await eventually(() => expect(second.anonymous.getHealth()).rejects.toThrow("fetch failed"));
      await db.query("COMMIT");
      return Promise.all([request, stopping]);
    });

    expect(renamed.displayName).toBe("Just in time");
    expect(stopped.exitCode).toBe(0);
  });

  test("leaves a log of JSON lines without addresses, passwords, tokens or invite codes", async () => {
    const { onFirst, accessToken } = await signUp("private@example.org");
    const { code } = await onFirst.createInvite({ id: (await onFirst.createPool(POOL)).id });
    await onFirst.fetch(`/invites/${code}`);
    await onFirst.fetch(`/app/join/${code}?token=${accessToken}`);
    const { output } = await first.stop();

    expect(
      output
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line)),
    ).toContainEqual(expect.objectContaining({ method: "GET", route: "/invites/:code" }));
    for (const secret of ["@example.org", PASSWORD, accessToken, code])
      expect(output).not.toContain(secret);
  });
});
