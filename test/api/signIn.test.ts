import { range } from "es-toolkit";
import { afterEach, describe, expect, test, vi } from "vitest";
import { tablesHolding } from "../support/database";
import { useServer } from "../support/server";

const server = useServer({ env: { PROXY_HOPS: "1" } });
const password = "two umbrellas";
const SIGNED_OUT = { status: 401, code: "not_signed_in" };

const from = (address) => ({ headers: { "X-Forwarded-For": address } });
const refresh = (refreshToken) => server.anonymous.refreshSession({ refreshToken });
const codeOf = (request) =>
  request.then(
    () => "ok",
    (failure) => failure.code,
  );

afterEach(() => vi.useRealTimers());

describe("signing up", () => {
  test("needs only an address and a password", async () => {
    const { accessToken, user } = await server.anonymous.signUp({
      email: "ana@example.org",
      password,
    });

    expect(user).toMatchObject({
      displayName: "ana",
      emailVerified: false,
      mandateId: null,
      mandateStatus: "none",
    });
    expect(await server.clientFor(accessToken).getMe()).toEqual(user);
  });

  test("takes an address with spaces and capitals for the same account", async () => {
    const { user } = await server.anonymous.signUp({ email: " Kim@Example.ORG ", password });

    expect(user.email).toBe("kim@example.org");
    expect((await server.anonymous.signIn({ email: "KIM@example.org\n", password })).user).toEqual(
      user,
    );
    await expect(
      server.anonymous.signUp({ email: "kim@example.org", password }),
    ).rejects.toMatchObject({
      status: 409,
      code: "email_taken",
      fields: { email: expect.stringContaining("already has an account") },
    });
  });

  test("names each field's problem in the request's language", async () => {
    const request = server.anonymous.signUp(
      { email: "kim", password: "short" },
      { language: "fr, de-AT;q=0.9" },
    );

    await expect(request).rejects.toMatchObject({
      status: 400,
      fields: {
        email: "Gib eine E-Mail-Adresse wie kim@example.org ein.",
        password: "Verwende mindestens 8 Zeichen.",
      },
    });
  });

  test("makes one account from a double tap, and signs in both", async () => {
    const signUp = (typed) =>
      server.anonymous.signUp({ email: "twice@example.org", password: typed }, { key: "tap" });
    const [first, second] = await Promise.all([signUp(password), signUp(password)]);
    await server.finishJobs();

    expect(second.user).toEqual(first.user);
    expect(server.smtp.mailTo("twice@example.org")).toHaveLength(1);
    expect(await codeOf(signUp("someone else's"))).toBe("wrong_credentials");
  });

  test("stores neither the password nor a token", async () => {
    const session = await server.anonymous.signUp(
      { email: "safe@example.org", password },
      { key: "k" },
    );

    for (const secret of [password, session.accessToken, session.refreshToken]) {
      expect(await tablesHolding(server.db, secret)).toEqual([]);
    }
    expect(await tablesHolding(server.db, "$argon2id$")).toEqual(["public.users"]);
  });
});

describe("signing in", () => {
  test("accepts an accented password however the keyboard encodes it", async () => {
    const email = "rene@example.org";
    await server.anonymous.signUp({ email, password: "crème brûlée".normalize("NFC") });

    expect(
      await codeOf(server.anonymous.signIn({ email, password: "crème brûlée".normalize("NFD") })),
    ).toBe("ok");
  });

  test("answers a wrong password and an unknown address alike", async () => {
    for (const email of [(await server.signUp()).email, "nobody@example.org"]) {
      await expect(server.anonymous.signIn({ email, password })).rejects.toMatchObject({
        status: 401,
        code: "wrong_credentials",
      });
    }
  });

  test("stops a guesser after ten tries, even sent at once, and still lets the owner in", async () => {
    const { email, password: right } = await server.signUp();
    const signIn = (typed, address) =>
      codeOf(server.anonymous.signIn({ email, password: typed }, from(address)));
    const outcomes = await Promise.all(
      range(14).map((n) => signIn(`guess ${n}`, `2001:db8::${n + 1}`)),
    );

    expect(outcomes.filter((code) => code === "wrong_credentials")).toHaveLength(10);
    expect(await signIn(right, "2001:db8::ffff")).toBe("too_many_attempts");
    expect(await signIn(right, "192.0.2.7")).toBe("ok");
  });

  test("does not count the times that it works", async () => {
    const { email, password: right } = await server.signUp();
    for (let n = 0; n < 11; n++) {
      expect(await codeOf(server.anonymous.signIn({ email, password: right }))).toBe("ok");
    }
  });
});

describe("an access token", () => {
  test("is refused when missing, altered or unsigned", async () => {
    const [header, , signature] = (await server.signUp()).accessToken.split(".");
    const [, claims] = (await server.signUp()).accessToken.split(".");
    const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");

    for (const token of [
      undefined,
      "nonsense",
      `${header}.${claims}.${signature}`,
      `${unsigned}.${claims}.`,
    ]) {
      await expect(server.clientFor(token).getMe()).rejects.toMatchObject(SIGNED_OUT);
    }
  });

  test("lasts a quarter of an hour, whatever the pools' calendar says", async () => {
    const kim = await server.signUp();
    server.clock.advance(1000);
    expect((await kim.getMe()).id).toBe(kim.id);

    vi.setSystemTime(Date.now() + 16 * 60_000);
    await expect(kim.getMe()).rejects.toMatchObject(SIGNED_OUT);
  });
});

describe("a refresh token", () => {
  test("gives two tabs that refresh at once the same new one", async () => {
    const kim = await server.signUp();
    const [first, second] = await Promise.all([
      refresh(kim.refreshToken),
      refresh(kim.refreshToken),
    ]);

    expect(first.refreshToken).not.toBe(kim.refreshToken);
    expect(second.refreshToken).toBe(first.refreshToken);
    expect((await server.clientFor(second.accessToken).getMe()).id).toBe(kim.id);
  });

  test("gives a slow tab the newest one, not one that is already replaced", async () => {
    const kim = await server.signUp();
    const newest = await refresh((await refresh(kim.refreshToken)).refreshToken);

    expect((await refresh(kim.refreshToken)).refreshToken).toBe(newest.refreshToken);
  });

  test("ends its sign-in, and no other, when it is used again later", async () => {
    const kim = await server.signUp();
    const laptop = await server.anonymous.signIn({ email: kim.email, password: kim.password });
    const next = await refresh(kim.refreshToken);
    await server.db.run(
      "UPDATE refresh_tokens SET replaced_at = replaced_at - interval '11 seconds'",
    );

    await expect(refresh(kim.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(next.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
    await expect(server.clientFor(next.accessToken).getMe()).rejects.toMatchObject(SIGNED_OUT);
    expect(await codeOf(refresh(laptop.refreshToken))).toBe("ok");
  });

  test("expires when it is not used, and is then swept", async () => {
    const kim = await server.signUp();
    await server.db.run(
      "UPDATE sessions SET expires_at = now() - interval '2 days' WHERE user_id = $1",
      [kim.id],
    );

    await expect(refresh(kim.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
    await server.finishJobs();
    expect(await server.db.rows("SELECT id FROM sessions WHERE user_id = $1", [kim.id])).toEqual(
      [],
    );
  });

  test("stays out of a browser's reach, in a cookie that signing out clears", async () => {
    const kim = await server.signUp();
    const post = (path, body, cookie) =>
      server.anonymous.fetch(path, {
        method: "POST",
        headers: { "Content-Type": "application/json", Cookie: cookie?.split(";")[0] },
        body: JSON.stringify(body),
      });

    const signedIn = await post("/auth/login", {
      email: kim.email,
      password: kim.password,
      useCookie: true,
    });
    const refreshed = await post("/auth/refresh", {}, signedIn.headers.get("Set-Cookie"));
    for (const response of [signedIn, refreshed]) {
      expect(response.headers.get("Set-Cookie")).toMatch(/Path=\/auth;.*HttpOnly; SameSite=Strict/);
      expect(await response.json()).not.toHaveProperty("refreshToken");
    }

    const cookie = refreshed.headers.get("Set-Cookie");
    expect((await post("/auth/logout", {}, cookie)).headers.get("Set-Cookie")).toMatch(
      /^rainpot_refresh=; Path=\/auth; Expires=Thu, 01 Jan 1970/,
    );
    expect((await post("/auth/refresh", {}, cookie)).status).toBe(401);
    expect((await post("/auth/refresh", {})).status).toBe(401);
  });
});

describe("signing out", () => {
  test("ends both tokens of that sign-in", async () => {
    const kim = await server.signUp();
    await kim.signOut({ refreshToken: kim.refreshToken });

    await expect(kim.getMe()).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(kim.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
  });

  test("everywhere ends every device's tokens, and nobody else's", async () => {
    const [kim, ana] = [await server.signUp(), await server.signUp()];
    const laptop = await server.anonymous.signIn({ email: kim.email, password: kim.password });
    await kim.signOutEverywhere({}, { key: "everywhere" });

    for (const device of [kim, laptop]) {
      await expect(server.clientFor(device.accessToken).getMe()).rejects.toMatchObject(SIGNED_OUT);
      await expect(refresh(device.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
    }
    expect((await ana.getMe()).id).toBe(ana.id);
  });
});
