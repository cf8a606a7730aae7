import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const heading = (page, name) => page.getByRole("heading", { name, exact: true });

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens beneath the one on top stay in the page, so this finds only the text that is on show. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export async function chooseFromMenu(page, name) {
  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("navigation").getByRole("button", { name }).click();
}

export async function signIn(page, { email, password }) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await page.keyboard.press("Enter");
}

/** Waits for a mail to this address with a link to the app's `path`, and gives that link. */
export async function mailedLink(server, email, path) {
  const findLink = () =>
    server.smtp
      .mailTo(email)
      .flatMap(({ text }) => text.split(/\s/))
      .findLast((word) => word.startsWith(`${server.url}/app/${path}`));
  await expect.poll(findLink).toBeDefined();
  return findLink();
}
