import { afterAll, beforeAll } from "vitest";
import { startTestServer } from "./testServer";

/** One server for the file or `describe` block that calls this. It is ready inside hooks and tests. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
