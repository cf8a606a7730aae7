import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { logo } from "../shared/theme/logo";

test("the page shows the app's own logo before any script has loaded", async () => {
  const page = await readFile(new URL("../../public/index.html", import.meta.url), "utf8");
  const paths = Array.from(page.matchAll(/\sd="(.+?)"/g), ([, path]) => path);
  expect(paths).toEqual(logo.shapes.map(({ path }) => path));
});
