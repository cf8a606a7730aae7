import { expect } from "@playwright/test";
import { photoOf } from "../../support/photos";
import { pickFromGallery } from "./claimSteps";
import { field, shown } from "./steps";

/** A label together with the value that stands beside or beneath it. */
export const figure = (page, label) => shown(page, label, { exact: true }).locator("..");

export async function fillItem(page, name, value) {
  await field(page, "Item name").fill(name);
  await field(page, "Declared value").fill(value);
  await pickFromGallery(page, await photoOf(name));
  await expect(shown(page, "1 of 4")).toBeVisible();
}
