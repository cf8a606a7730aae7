import { chunk, range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { auditBooks } from "../../backend/src/features/ledger/audit";
import { useServer } from "../support/server";
import { startTestServer } from "../support/testServer";
import { counts } from "./counts";
import { liveThrough } from "./simulation/lifetime";
import { EVERYTHING, tallyOf, USUAL } from "./simulation/outcomes";
import { PLANTED_FAULTS } from "./simulation/plantedFaults";
import { MINUTE } from "./simulation/terms";

const LIFETIMES_PER_DATABASE = 50;
const ENOUGH_FOR_RARE_OUTCOMES = 500;
// Any change to the server gives each seed another story, so a few may miss an outcome.
const SPARE_SEEDS = 20;

/** A seed that reaches a payout within a few steps. */
const SHORT_LIFETIME = 6;
const SEEDS_TO_CATCH_A_FAULT = [SHORT_LIFETIME, ...range(1, 21)];

const replayed = process.env.SEEDS?.split(",").map(Number);
const seeds = replayed ?? range(1, counts.lifetimes + 1);

describe("random pool lifetimes", () => {
  const lifetimes = [];

  const batches = chunk(seeds, LIFETIMES_PER_DATABASE).map((batch) => [
    batch[0],
    batch.at(-1),
    batch,
  ]);
  test.concurrent.for(batches)(
    "keep every rule at every step, and end with all money back out (seeds %i to %i)",
    { timeout: seeds.length * MINUTE },
    async ([, , batch], { onTestFinished }) => {
      const server = await startTestServer({ env: { DATABASE_POOL_SIZE: "3" } });
      onTestFinished(server.stop);
      const failedSeeds = [];
      for (const seed of batch) {
        try {
          lifetimes.push(await liveThrough(server, seed));
        } catch (error) {
          console.error(error);
          failedSeeds.push(seed);
        }
      }
      expect(failedSeeds).toEqual([]);
      expect(await auditBooks(server.db, server.context.clock.now())).toEqual([]);
    },
  );

  test.skipIf(replayed)(
    "really take the steps and reach the outcomes that they are meant to",
    { timeout: SPARE_SEEDS * MINUTE },
    async ({ onTestFinished }) => {
      const isFullRun = seeds.length >= ENOUGH_FOR_RARE_OUTCOMES;
      const missing = () => {
        const tally = tallyOf(lifetimes);
        return (isFullRun ? EVERYTHING : USUAL).filter((name) => !tally[name]);
      };
      const server = await startTestServer();
      onTestFinished(server.stop);
      for (let spare = 1; spare <= SPARE_SEEDS && missing().length > 0; spare++) {
        lifetimes.push(await liveThrough(server, seeds.length + spare));
      }

      if (isFullRun) console.table(tallyOf(lifetimes));
      expect(missing()).toEqual([]);
    },
  );
});

describe.skipIf(replayed)("the simulation", () => {
  const server = useServer();

  test("replays a lifetime exactly from its seed", async () => {
    const storyOf = ({ trail, pools }) => ({
      trail,
      transfers: pools.flatMap((pool) => pool.transfers.map((transfer) => transfer.amount)),
    });
    const first = await liveThrough(server, SHORT_LIFETIME);
    expect(first.trail.map(({ event }) => event)).toContain("vote");
    expect(storyOf(await liveThrough(server, SHORT_LIFETIME))).toEqual(storyOf(first));
  });

  test.for(PLANTED_FAULTS.map((planted) => [planted.fault, planted]))(
    "catches %s",
    async ([, { plant, caughtBy }]) => {
      await plant(server);
      const simulate = async () => {
        for (const seed of SEEDS_TO_CATCH_A_FAULT) await liveThrough(server, seed);
      };
      await expect(simulate()).rejects.toThrow(caughtBy);
    },
  );
});
