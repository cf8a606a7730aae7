import { join } from "node:path";
import { freePort } from "../../dev/ports";
import { createClient } from "./client";
import { startProgram } from "./program";

const ENTRY = join(import.meta.dirname, "serverEntry.ts");

/**
 * Another server on a test server's database and photo folder, in a process of its own. Its
 * calendar starts where the test server's stands, and its payment stand-in has the given `trouble`.
 */
export async function startServerProcess(server, { env, trouble = {}, worker = false } = {}) {
  const environment = { ...server.environment, PORT: String(await freePort()), ...env };
  const options = JSON.stringify({ clockOffsetMs: server.clock.offsetMs, trouble, worker });
  const program = startProgram(["--import", "tsx", ENTRY, options], environment);
  await program.untilPrinted("ready\n");
  const url = `http://localhost:${environment.PORT}`;
  return {
    ...program,
    url,
    clientOf: (person) => createClient(url, person.accessToken),
    /** Moves its calendar to where the test server's stands now. */
    followClock() {
      program.input.write(`${server.clock.offsetMs}\n`);
      return program.untilPrinted(`clock at ${server.clock.offsetMs}\n`);
    },
  };
}
