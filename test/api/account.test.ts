import { describe, expect, test } from "vitest";
import { tablesHolding } from "../support/database";
import { useServer } from "../support/server";

const server = useServer();
const NEW_PASSWORD = "a drier day in july";
const WRONG_CODE = { status: 400, code: "wrong_code", fields: { code: expect.any(String) } };

const signIn = ({ email }, password) => server.anonymous.signIn({ email, password });
const otherThan = (code) => (code === "00000000" ? "11111111" : "00000000");

async function latestCode({ email }) {
  await server.finishJobs();
  return /^\d{8}$/m.exec(server.smtp.mailTo(email).at(-1).text)[0];
}

describe("the profile", () => {
  test("changes only what is sent", async () => {
    const kim = await server.signUp("Kim");
    await kim.updateMe({ language: "de", optionalMail: false });

    expect(await kim.updateMe({ displayName: "  Kim\n<b>Lee</b> " })).toMatchObject({
      displayName: "Kim <b>Lee</b>",
      language: "de",
      optionalMail: false,
    });
  });

  test.each([
    ["only spaces", "  ", "This is required."],
    ["61 characters", "🌧".repeat(61), "Use at most 60 characters."],
    ["a NUL byte", "Kim\0", "This contains characters that cannot be shown."],
  ])("refuses a name of %s", async (_, displayName, message) => {
    const kim = await server.signUp();
    await expect(kim.updateMe({ displayName })).rejects.toMatchObject({
      fields: { displayName: message },
    });
  });
});

describe("verifying an address", () => {
  test("takes the code mailed at sign-up, however it is spaced", async () => {
    const email = "neu@example.org";
    const { accessToken } = await server.anonymous.signUp(
      { email, password: NEW_PASSWORD },
      { language: "de" },
    );
    const code = await latestCode({ email });

    expect(server.smtp.mailTo(email)).toMatchObject([
      {
        subject: "Bestätige deine E-Mail-Adresse",
        text: expect.stringContaining(`${server.url}/app/verify-email?code=${code}`),
      },
    ]);
    const spaced = ` ${code.slice(0, 4)} - ${code.slice(4)}\n`;
    expect((await server.clientFor(accessToken).verifyEmail({ code: spaced })).emailVerified).toBe(
      true,
    );
  });

  test("takes only the person's own latest code", async () => {
    const [kim, ana] = [await server.signUp(), await server.signUp()];
    await kim.requestEmailVerification();
    const older = await latestCode(kim);
    await kim.requestEmailVerification();
    const code = await latestCode(kim);

    await expect(kim.verifyEmail({ code: older })).rejects.toMatchObject(WRONG_CODE);
    await expect(ana.verifyEmail({ code })).rejects.toMatchObject(WRONG_CODE);
    expect((await kim.verifyEmail({ code })).emailVerified).toBe(true);
  });
});

describe("resetting a password", () => {
  async function askForReset(options) {
    const kim = await server.signUp("Kim", options);
    await server.anonymous.requestPasswordReset({ email: kim.email });
    const reset = (code, key) =>
      server.anonymous.resetPassword({ email: kim.email, code, password: NEW_PASSWORD }, { key });
    return { kim, reset, code: await latestCode(kim) };
  }

  test("works once through the mailed link, and ends the earlier sign-ins", async () => {
    const { kim, reset, code } = await askForReset({ email: "kim+club@example.org" });
    const link = new URL(/http\S+/.exec(server.smtp.mailTo(kim.email)[0].text)[0]);
    expect(Object.fromEntries(link.searchParams)).toEqual({ email: kim.email, code });
    expect(await tablesHolding(server.db, code)).toEqual([]);

    const { accessToken } = await reset(code);

    expect((await server.clientFor(accessToken).getMe()).emailVerified).toBe(true);
    expect((await signIn(kim, NEW_PASSWORD)).user.id).toBe(kim.id);
    await expect(signIn(kim, kim.password)).rejects.toMatchObject({ code: "wrong_credentials" });
    await expect(kim.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(reset(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test("signs in a retry after a lost reply", async () => {
    const { kim, reset, code } = await askForReset();
    await reset(code, "lost");

    expect((await reset(code, "lost")).user.id).toBe(kim.id);
  });

  test("mails one code for a double tap, and none to an address without an account", async () => {
    const kim = await server.signUp();
    for (const email of [kim.email, kim.email, "nobody@example.org"]) {
      await server.anonymous.requestPasswordReset({ email }, { key: "tap" });
    }
    await server.finishJobs();

    expect(server.smtp.mailTo(kim.email)).toHaveLength(1);
    expect(server.smtp.mailTo("nobody@example.org")).toEqual([]);
  });

  test("voids a code after five wrong tries", async () => {
    const { reset, code } = await askForReset();
    for (let n = 0; n < 5; n++)
      await expect(reset(otherThan(code))).rejects.toMatchObject(WRONG_CODE);

    await expect(reset(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test("voids a code after half an hour", async () => {
    const { reset, code } = await askForReset();
    await server.db.run("UPDATE mailed_codes SET expires_at = expires_at - interval '30 minutes'");

    await expect(reset(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test("does not take a verification code", async () => {
    const { kim, reset } = await askForReset();
    await kim.requestEmailVerification();

    await expect(reset(await latestCode(kim))).rejects.toMatchObject(WRONG_CODE);
  });

  test("allows five requests an hour, whether or not the account exists", async () => {
    for (const email of [(await server.signUp()).email, "ghost@example.org"]) {
      for (let n = 0; n < 5; n++) await server.anonymous.requestPasswordReset({ email });
      await expect(server.anonymous.requestPasswordReset({ email })).rejects.toMatchObject({
        status: 429,
        params: { minutes: 60 },
      });
    }
  });
});

describe("changing the password", () => {
  test("keeps this sign-in, ends the others, and survives a double tap and a retry", async () => {
    const kim = await server.signUp();
    const laptop = await signIn(kim, kim.password);
    const change = { currentPassword: kim.password, newPassword: NEW_PASSWORD };
    const send = () => kim.changePassword(change, { key: "tap" });
    await Promise.all([send(), send()]);
    await send();

    expect((await signIn(kim, NEW_PASSWORD)).user).toEqual(await kim.getMe());
    await expect(server.clientFor(laptop.accessToken).getMe()).rejects.toMatchObject({
      status: 401,
    });
  });

  test("needs the current one, which cannot be guessed at length", async () => {
    const kim = await server.signUp();
    const change = (currentPassword) =>
      kim.changePassword({ currentPassword, newPassword: NEW_PASSWORD });
    for (let n = 0; n < 10; n++) {
      await expect(change("a guess")).rejects.toMatchObject({
        status: 400,
        fields: { currentPassword: "This is not your current password." },
      });
    }

    await expect(change(kim.password)).rejects.toMatchObject({ status: 429 });
  });
});
