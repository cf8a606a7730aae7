import { test as base, expect } from "@playwright/test";
import { startTestServer } from "../../support/testServer";
import { signedInAs } from "./signedInAs";

// Chromium itself logs each refusal and each lost connection, which journeys cause on purpose.
const NETWORK_NOTICE =
  /^Failed to load resource: (net::ERR_|the server responded with a status of (4\d\d|503))|^WebSocket connection to/;

export const test = base.extend({
  /** One server for all of a worker's journeys. Each journey makes its own people and pools. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const server = await startTestServer({ worker: true });
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /**
   * `open(person, "pools")` gives a page in a browser of its own, signed out if the person is null.
   * Options go to the browser context. A console error in any such page fails the test.
   */
  open: async ({ browser, server: usualServer }, use) => {
    const contexts = [];
    const errors = [];

    await use(async (person, path = "pools", { server = usualServer, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        storageState: person ? await signedInAs(server, person) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => errors.push(error.error().stack));
      context.on("console", (line) => {
        if (line.type() === "error" && !NETWORK_NOTICE.test(line.text())) errors.push(line.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "errors in the browser's console").toEqual([]);
  },
});

export { expect };
