import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { api, MAX_BODY_BYTES } from "@rainpot/contract";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { allRoutes } from "../../backend/src/allRoutes";
import { tablesHolding } from "../support/database";
import { photoOf } from "../support/photos";
import { addItem, poolDetails } from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();
const POOL = poolDetails({ name: "Choir", category: "eyewear" });

const poolCount = async (person) => (await person.listPools()).items.length;

async function failureOf(answer) {
  const response = await answer;
  return [response.status, (await response.json()).error.code];
}

test("every endpoint of the contract has exactly one route", () => {
  const nameOf = ({ method, path }) => `${method} ${path}`;

  expect(allRoutes.map(({ endpoint }) => nameOf(endpoint)).sort()).toEqual(
    [...new Set(Object.values(api).map(nameOf))].sort(),
  );
});

test("a client that offers to upgrade to HTTP/2, as Java's does, gets its answer", async () => {
  const { email, password } = await server.signUp();
  const headers = { Connection: "Upgrade", Upgrade: "h2c", "Content-Type": "application/json" };
  const login = request(`${server.url}/auth/login`, { method: "POST", headers });
  const [response] = await once(login.end(JSON.stringify({ email, password })), "response");

  expect(response.statusCode).toBe(200);
  expect(await json(response)).toMatchObject({ user: { email } });
});

test.each([
  ["/openapi.json", "gzip", "gzip"],
  ["/openapi.json", "identity", null],
  ["/health", "gzip", null],
])("%s, for a client that accepts %s, is encoded with %s", async (path, accepted, encoding) => {
  const response = await fetch(server.url + path, { headers: { "Accept-Encoding": accepted } });

  expect(response.headers.get("Content-Encoding")).toBe(encoding);
  expect(response.headers.get("Content-Type")).toBe("application/json; charset=utf-8");
  expect(await response.json()).toBeTypeOf("object");
});

describe("a write with an Idempotency-Key", () => {
  test("happens once, however many repeats arrive together or later", async () => {
    const kim = await server.signUp();
    const create = () => kim.createPool(POOL, { key: "tap" });
    const together = await Promise.all(range(8).map(create));

    expect(together).toEqual(Array(8).fill(await create()));
    expect(await poolCount(kim)).toBe(1);
  });

  test("charges once for a double tap on pay, and tells both the outcome", async () => {
    const kim = await server.signUp();
    const pool = await kim.createPool(POOL);
    await addItem(kim, pool);
    const pay = () => kim.pay({ id: pool.id }, { key: "tap" });
    const together = await Promise.all([pay(), pay()]);

    expect(together.map(({ paymentStatus }) => paymentStatus)).toEqual(["paid", "paid"]);
    expect(await server.payments.movements()).toHaveLength(1);
  });

  test("gets the first answer where a second go would be refused", async () => {
    const kim = await server.signUp();
    const pool = await kim.createPool(POOL);
    const { id } = await kim.createPost({ id: pool.id, body: "Hello" });
    await kim.deletePost({ id }, { key: "lost" });

    await expect(kim.deletePost({ id }, { key: "lost" })).resolves.toBeUndefined();
    await expect(kim.deletePost({ id }, { key: "new" })).rejects.toMatchObject({ status: 403 });
  });

  test("is refused when the key was used for something else", async () => {
    const kim = await server.signUp();
    await kim.createPool(POOL, { key: "1" });

    await expect(kim.createPool({ ...POOL, name: "Band" }, { key: "1" })).rejects.toMatchObject({
      status: 409,
      code: "idempotency_key_reused",
    });
    expect(await poolCount(kim)).toBe(1);
  });

  test("is not mixed up with another person's", async () => {
    const [kim, ana] = [await server.signUp(), await server.signUp()];
    await kim.createPool(POOL, { key: "1" });

    expect((await ana.createPool(POOL, { key: "1" })).organizerId).toBe(ana.id);
  });

  test("does not use the key up by being refused", async () => {
    const kim = await server.signUp();
    await expect(
      kim.createPost({ id: randomUUID(), body: "Hello" }, { key: "1" }),
    ).rejects.toMatchObject({ status: 403 });

    expect((await kim.createPool(POOL, { key: "1" })).name).toBe("Choir");
  });

  test("gives a repeated upload the first photo", async () => {
    const kim = await server.signUp();
    const file = await photoOf("a tuba");
    const upload = () => kim.uploadPhoto({ file }, { key: "tap" });
    const together = await Promise.all([upload(), upload()]);

    expect(together).toEqual(Array(2).fill(await upload()));
  });

  test("has its answer kept unreadable, and for a day", async () => {
    const kim = await server.signUp();
    const create = () => kim.createPool({ ...POOL, name: "Secret Society" }, { key: "old" });
    await create();
    expect(await tablesHolding(server.db, "Secret Society")).toEqual(["public.pools"]);

    await server.db.run("UPDATE request_records SET created_at = now() - interval '25 hours'");
    await server.finishJobs();
    await create();
    expect(await poolCount(kim)).toBe(2);
  });
});

test.each([undefined, "a key"])(
  "a write is undone if its sign-in ends meanwhile (%s)",
  async (key) => {
    const kim = await server.signUp("Kim");
    const { accessTokens } = server.context;
    const caller = await accessTokens.verify(kim.accessToken);
    await kim.signOutEverywhere();
    vi.spyOn(accessTokens, "verify").mockResolvedValueOnce(caller);

    await expect(kim.updateMe({ displayName: "Intruder" }, { key })).rejects.toMatchObject({
      status: 401,
    });
    expect(await tablesHolding(server.db, "Intruder")).toEqual([]);
  },
);

test("null counts as left out, except where it clears a value", async () => {
  const kim = await server.signUp();
  const pool = await kim.createPool({ ...POOL, description: null, timeZone: null, terms: null });
  expect(pool).toMatchObject({ description: "", timeZone: "UTC" });

  const { id, name } = await addItem(kim, pool, { serialNumber: "SN-1" });
  expect(await kim.updateItem({ id, name: null, serialNumber: null })).toMatchObject({
    name,
    serialNumber: null,
  });
  await expect(kim.createPool({ ...POOL, name: null, constructor: null })).rejects.toMatchObject({
    fields: { name: "This is required." },
  });
});

describe("a malformed request", () => {
  const JSON_TYPE = "application/json";

  test.each([
    ["broken JSON", JSON_TYPE, '{"name":', [400, "unreadable_request"]],
    ["a list for an object", JSON_TYPE, "[]", [400, "invalid_input"]],
    [
      "deep nesting",
      JSON_TYPE,
      `{"name":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
      [400, "invalid_input"],
    ],
    ["a form", "application/x-www-form-urlencoded", "name=Choir", [400, "not_json"]],
    ["no body", undefined, undefined, [400, "invalid_input"]],
    [
      "too much",
      JSON_TYPE,
      JSON.stringify({ name: "x".repeat(MAX_BODY_BYTES) }),
      [413, "request_too_large"],
    ],
  ])("with %s is refused", async (_, type, body, expected) => {
    const kim = await server.signUp();
    const request = kim.fetch("/pools", {
      method: "POST",
      headers: { "Content-Type": type },
      body,
    });

    expect(await failureOf(request)).toEqual(expected);
  });

  test.each([
    ["JSON", JSON_TYPE, "{}"],
    ["no boundary", "multipart/form-data", "x"],
    [
      "no end",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx',
    ],
  ])("to upload, with %s, is told what to send", async (_, type, body) => {
    const kim = await server.signUp();
    const request = kim.fetch("/uploads", {
      method: "POST",
      headers: { "Content-Type": type },
      body,
    });

    expect(await failureOf(request)).toEqual([400, "not_one_file"]);
  });

  test.each([
    ["/pools/17", [403, "access_denied"]],
    ["/pools/%00", [403, "access_denied"]],
    ["/pools/5b0f8e1c-3d52-4c7a-9f10-6a2e4d8b7c31", [403, "access_denied"]],
    ["/pools/%E0%A4%A", [400, "unreadable_request"]],
    ["/nowhere", [404, "unknown_route"]],
    ["/metrics", [404, "unknown_route"]],
  ])("for %s is refused", async (path, expected) => {
    expect(await failureOf((await server.signUp()).fetch(path))).toEqual(expected);
  });
});
