import { expect } from "@playwright/test";
import { button, field, heading } from "./steps";

export async function pickFromGallery(page, buffer, name = "photo.jpg") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from gallery").click();
  await (await chooser).setFiles({ name, mimeType: "image/jpeg", buffer });
}

/** Fills in all of the claim form but its photos, with the day that the calendar suggests. */
export async function describeIncident(page, amount = "200") {
  await page.getByRole("radio", { name: "Damage" }).click();
  await button(page, "Incident date: Choose").click();
  await button(page, /^Use /).click();
  await field(page, "What happened?").fill("It slid off the music stand during rehearsal.");
  await field(page, "Amount requested").fill(amount);
}

/** Gives the new claim's id. */
export async function submitClaim(page) {
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Submit claim").click();
  await page.waitForURL(/\/app\/claims\//);
  return page.url().split("/").at(-1);
}

export async function castVote(page, decision, reason) {
  await field(page, "Your reason").fill(reason);
  await button(page, decision === "approve" ? "Approve" : "Deny").click();
  await button(page, `Vote to ${decision}`).dblclick();
  await expect(heading(page, "Your vote is locked")).toBeInViewport();
}

export async function sendDialog(page, { opener, label, text, submit }) {
  await button(page, opener).click();
  await field(page, label).fill(text);
  await button(page, submit).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}
