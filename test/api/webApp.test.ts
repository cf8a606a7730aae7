import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import express from "express";
import { beforeAll, expect, test } from "vitest";
import { browserRules } from "../../backend/src/shared/http/browserRules";
import { listen, stopListening } from "../../backend/src/shared/http/listening";
import { webApp } from "../../backend/src/shared/http/webApp";

const settings = {
  publicUrl: "https://api.example.org",
  appUrl: "https://www.example.org/app",
  sentryDsn: "https://key@crashes.example.org/1",
};
let get;

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), "rainpot-web-"));
  await mkdir(join(folder, "_expo"));
  await writeFile(join(folder, "index.html"), "the app");
  await writeFile(join(folder, "sw.js"), "the service worker");
  await writeFile(join(folder, "_expo/entry-1a2b.js"), "plain");
  await writeFile(join(folder, "_expo/entry-1a2b.js.br"), brotliCompressSync("packed"));

  const listener = createServer(express().use(browserRules(settings)).use("/app", webApp(folder)));
  const port = await listen(listener, { port: 0, host: "127.0.0.1" }, "PORT");
  get = (path, headers) => fetch(`http://127.0.0.1:${port}${path}`, { headers });
  return () => Promise.all([stopListening(listener), rm(folder, { recursive: true })]);
});

test.each([
  ["/app", "the app"],
  ["/app/pools/17/members", "the app"],
  ["/app/sw.js", "the service worker"],
])("%s gives %s, checked afresh on every visit", async (path, content) => {
  const response = await get(path);

  expect(await response.text()).toBe(content);
  expect(response.headers.get("Cache-Control")).toBe("no-cache");
});

test("a hashed script comes precompressed, to be kept for good", async () => {
  const response = await get("/app/_expo/entry-1a2b.js", { "Accept-Encoding": "gzip, br" });

  expect(await response.text()).toBe("packed");
  expect(response.headers.get("Cache-Control")).toContain("immutable");
});

test("a script of an older version is not found", async () => {
  expect((await get("/app/_expo/entry-0000.js")).status).toBe(404);
});

test("pages run only our scripts, and talk only to our server and the crash reporter", async () => {
  const policy = (await get("/app/")).headers.get("Content-Security-Policy").split(";");

  expect(policy).toContain("script-src 'self'");
  expect(policy).toContain(
    "connect-src 'self' blob: data: wss://api.example.org https://crashes.example.org",
  );
});

test("only the app's origin may read replies from a browser", async () => {
  const allowedFor = async (Origin) =>
    (await get("/app/", { Origin })).headers.get("Access-Control-Allow-Origin");

  expect(await allowedFor("https://www.example.org")).toBe("https://www.example.org");
  expect(await allowedFor("https://other.example.org")).toBeNull();
});
