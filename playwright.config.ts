import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  testDir: "test/browser",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    // The worker would download the whole app again in every test. Its own journeys allow it.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync("chromium"),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
});
