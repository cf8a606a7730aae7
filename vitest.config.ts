import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// A file has a server and a database of its own, so it need not load all the code afresh too.
const onPostgres = { isolate: false, testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig(({ mode }) => ({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: "unit",
          include: ["{packages/*,backend,frontend}/src/**/*.test.ts"],
          testTimeout: 60_000,
        },
      },
      { test: { name: "api", include: ["test/api/**/*.test.ts"], ...onPostgres } },
      // A project does not inherit the mode, which tells the proofs to run at their full counts.
      { mode, test: { name: "proofs", include: ["test/proofs/**/*.test.ts"], ...onPostgres } },
    ],
  },
}));
