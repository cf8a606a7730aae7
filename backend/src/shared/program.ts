import { existsSync } from "node:fs";
import { once } from "es-toolkit";
import { SetupProblem } from "./setupProblem";

function fail(error: unknown): never {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}

/** Fills in from `.env` whatever the environment leaves unset. */
export function loadEnvFile() {
  if (existsSync(".env")) process.loadEnvFile();
}

export function runProgram(main: () => Promise<void>) {
  loadEnvFile();
  main().catch(fail);
}

export function stopOnSignal(stop: () => Promise<void>) {
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  const shutDown = once(() => void stop().then(() => process.exit(0), fail));
  process.on("SIGINT", shutDown).on("SIGTERM", shutDown);
}
