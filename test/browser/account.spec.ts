import { formingPool } from "../support/pools";
import { expectAccessible, expectFocusOrder } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { autofill, expectPasswordForm } from "./support/passwordForms";
import { button, chooseFromMenu, field, heading, mailedLink, shown, signIn } from "./support/steps";

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a newcomer reads how it works, signs up and verifies their address", async ({
  server,
  open,
}) => {
  const page = await open(null, "");
  await expect(page).toHaveTitle("Sign in · Rainpot");
  await expectAccessible(page);
  await button(page, "How it works").click();
  await expect(shown(page, "This is not insurance")).toBeVisible();
  await expect(shown(page, /up to 5 members .* you get 90%/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Create an account").click();

  await expectPasswordForm(page, {
    displayName: "name",
    email: "username",
    password: "new-password",
  });
  await field(page, "Your name").fill("Noor");
  await signIn(page, { email: " Noor@Example.ORG ", password: "short" });
  await expect(shown(page, "Use at least 8 characters.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Password").fill("a long enough one");
  await page.keyboard.press("Enter");
  await expect(heading(page, "My Pools")).toBeVisible();
  expect(await stored(page)).not.toMatch(/token/i);

  await page.goto(await mailedLink(server, "noor@example.org", "verify-email"));
  await button(page, "Verify").waitFor();
  await expectAccessible(page);
  await button(page, "Verify").click();
  await expect(shown(page, "Your address is verified")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "My Pools")).toBeVisible();
});

test("an invite link explains the pool, and survives a reload and sign-up", async ({
  server,
  open,
}) => {
  const { invite } = await formingPool(server);
  const page = await open(null, "join/ABCD2345");
  await expect(heading(page, "This invite cannot be used")).toBeVisible();
  await page.goto(`join/${invite.code}`);
  await expect(shown(page, "Brass band")).toBeVisible();
  await expect(shown(page, "€1,040.00 for an item worth €1,000.00")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Sign up to join").click();
  await expect(page).toHaveURL(/sign-up/);
  await page.reload();
  await signIn(page, { email: "invited@example.org", password: "a long enough one" });
  await expect(page).toHaveURL(`join/${invite.code}`);
  await expect(shown(page, "Olga")).toBeVisible();
});

test("a forgotten password is reset through the mailed link", async ({ server, open }) => {
  const { email } = await server.signUp("Kim");
  const page = await open(null, "sign-in");
  await expectPasswordForm(page, { email: "username", password: "current-password" });
  await autofill(page, { email, password: "not my password" });
  await expect(page.getByRole("alert").filter({ hasText: "password" })).toBeVisible();
  await button(page, "Sign in").press("Enter");
  await expect(button(page, "Sign in")).toBeEnabled();
  await expect(button(page, "Sign in")).toBeFocused();
  await button(page, "Forgot your password?").click();
  await button(page, "Send code").click();

  await page.goto(await mailedLink(server, email, "reset-password"));
  await expectPasswordForm(page, {
    email: "username",
    code: "one-time-code",
    password: "new-password",
  });
  await field(page, "New password").fill("a brand new one");
  await expectAccessible(page);
  await page.keyboard.press("Enter");
  await expect(heading(page, "My Pools")).toBeVisible();
  const { user } = await server.anonymous.signIn({ email, password: "a brand new one" });
  expect(user.displayName).toBe("Kim");
});

test("a reset link works while someone else is signed in, and shows nothing of theirs", async ({
  server,
  open,
}) => {
  const { organizer } = await formingPool(server);
  const { email } = await server.signUp("Kim");
  await server.anonymous.requestPasswordReset({ email });
  const page = await open(organizer);
  await expect(shown(page, "Brass band").first()).toBeVisible();

  await page.goto(await mailedLink(server, email, "reset-password"));
  await field(page, "New password").fill("a brand new one");
  await page.keyboard.press("Enter");
  await expect(shown(page, "No pools yet")).toBeVisible();
  await expect(page).toHaveURL("pools");
  await expect.poll(() => stored(page)).not.toContain("Brass band");
});

test("two tabs that refresh at once, and a refresh that meets a 503, stay signed in", async ({
  server,
  open,
}) => {
  const kim = await server.signUp("Kim");
  const first = await open(kim, "profile");
  const second = await first.context().newPage();
  await kim.updateMe({ displayName: "Kim Two" });
  await Promise.all([first.reload(), second.goto("profile")]);
  await expect(field(first, "Your name")).toHaveValue("Kim Two");
  await expect(field(second, "Your name")).toHaveValue("Kim Two");

  await first.route("**/auth/refresh", (route) => route.fulfill({ status: 503 }));
  await first.reload();
  await expect(shown(first, "You are offline")).toBeVisible();
  await kim.updateMe({ displayName: "Kim Three" });
  await first.unrouteAll();
  await expect(field(first, "Your name")).toHaveValue("Kim Three");
});

test("signing out leaves nothing for the next person, in any tab", async ({ server, open }) => {
  const { organizer } = await formingPool(server);
  const page = await open(organizer);
  const otherTab = await page.context().newPage();
  await otherTab.goto("pools");
  await expect(shown(otherTab, "Brass band").first()).toBeVisible();

  await chooseFromMenu(page, "Profile");
  await button(page, "Sign out").click();
  await expect(button(otherTab, "Sign in")).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Brass band|Olga/);
  expect(await page.context().cookies()).toEqual([]);

  await signIn(page, await server.signUp("Kim"));
  await expect(shown(page, "No pools yet")).toBeVisible();
});

test("a sign-out made offline reaches the server when the app is next opened", async ({
  server,
  open,
}) => {
  const earlier = await open(await server.signUp("Kim"), "profile");
  const browser = earlier.context();
  await expect(field(earlier, "Your name")).toHaveValue("Kim");
  const [{ value: refreshToken }] = await browser.cookies();
  await browser.setOffline(true);
  await button(earlier, "Sign out").click();
  await expect(button(earlier, "Sign in")).toBeVisible();
  await expect.poll(() => stored(earlier)).not.toContain("Kim");
  await earlier.close();

  await browser.setOffline(false);
  const page = await browser.newPage();
  await page.goto("profile");
  await expect(shown(page, "Sign in to open your link.")).toBeVisible();
  await expect.poll(() => browser.cookies()).toEqual([]);
  await expect(server.anonymous.refreshSession({ refreshToken })).rejects.toMatchObject({
    code: "not_signed_in",
  });
});

test("a sign-in that was ended elsewhere resumes where it stopped", async ({ server, open }) => {
  const kim = await server.signUp("Kim");
  const page = await open(kim, "profile/password");
  await expect(field(page, "Current password")).toBeVisible();
  await kim.signOutEverywhere();
  await expect(shown(page, "You have been signed out")).toBeVisible();

  await signIn(page, kim);
  await field(page, "Current password").fill(kim.password);
  await field(page, "New password").fill("a brand new one");
  await page.keyboard.press("Enter");
  await expect(shown(page, "Your password has been changed.")).toBeVisible();
});

test("Profile retries a failed mandate, and keeps the chosen theme and language", async ({
  server,
  open,
}) => {
  const kim = await server.signUp("Kim");
  await server.payments.setOutcome("failed", kim.email);
  const page = await open(kim, "profile");
  await button(page, "Set up mandate").click();
  await expect(shown(page, "turned your mandate down")).toBeVisible();
  await server.payments.setOutcome("pending", kim.email);
  await button(page, "Try again").click();
  await expect(shown(page, "Pending", { exact: true })).toBeVisible();
  await server.payments.setOutcome("active", kim.email);
  await expect(shown(page, "Active", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Theme" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect.poll(() => kim.getMe()).toMatchObject({ language: "de" });
  await page.reload();
  await expect(shown(page, "Aktiv", { exact: true })).toBeVisible();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  await expectAccessible(page);
});

test("a password is changed in the room that a keyboard leaves on a small phone", async ({
  server,
  open,
}) => {
  const kim = await server.signUp("Kim");
  const page = await open(kim, "profile/password", { viewport: { width: 320, height: 568 } });
  await expectPasswordForm(page, {
    email: "username",
    currentPassword: "current-password",
    newPassword: "new-password",
  });
  await expect(page.locator("[autocomplete=username]")).toHaveValue(kim.email);
  await expectAccessible(page);

  await field(page, "Current password").fill(kim.password);
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(button(page, "Change password")).toBeInViewport({ ratio: 1 });
  await expect(field(page, "Current password")).toBeInViewport({ ratio: 1 });
  await field(page, "New password").fill("a brand new one");
  await page.route("**/password", (route) => route.fulfill({ status: 429 }), { times: 1 });
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toBeInViewport();
  await expect(button(page, "Change password")).toBeInViewport({ ratio: 1 });
  await button(page, "Change password").click();

  await expect(shown(page, "Your password has been changed.")).toBeVisible();
  const { user } = await server.anonymous.signIn({ email: kim.email, password: "a brand new one" });
  expect(user.id).toBe(kim.id);
});

test("deletion lists what blocks it, and works once that is settled", async ({ server, open }) => {
  const { pool, organizer } = await formingPool(server);
  const page = await open(organizer, "profile/delete");
  await expect(shown(page, "You organize this pool")).toBeVisible();
  await expectAccessible(page);

  await organizer.cancelPool({ id: pool.id });
  await page.reload();
  await button(page, "Delete account").press("Enter");
  await expect(field(page, "Password")).toBeFocused();
  await expectFocusOrder(page, "Tab", ["Show characters", "Delete for good", "Cancel", "Password"]);
  await expectFocusOrder(page, "Shift+Tab", ["Cancel"]);
  await expectFocusOrder(page, "Escape", ["Delete account"]);

  await page.keyboard.press("Enter");
  await expectPasswordForm(page, { email: "username", password: "current-password" });
  await field(page, "Password").fill("not my password");
  await button(page, "Delete for good").press("Enter");
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await expect(page.getByRole("dialog").locator(":focus")).toBeVisible();
  await field(page, "Password").fill(organizer.password);
  await page.keyboard.press("Enter");
  await expect(shown(page, "Your account and your personal data have been deleted.")).toBeVisible();
});
