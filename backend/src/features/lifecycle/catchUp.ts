import { nextPoolStep } from "@rainpot/rules";
import { max } from "date-fns/max";
import type { Transaction } from "../../shared/context";
import { nextClaimStep } from "../jury/deadlines";
import { loadPool, type PoolRow } from "../poolAccess/poolRow";
import { runPoolStep } from "./steps";

async function nextStep(tx: Transaction, pool: PoolRow) {
  const poolStep = nextPoolStep(pool);
  if (!poolStep) return undefined;
  // Every undecided claim has a step ahead, and the pool closes only once there is none.
  const claimStep = await nextClaimStep(tx, pool.id);
  if (claimStep && (poolStep.name === "close" || claimStep.dueAt <= poolStep.dueAt)) {
    return claimStep;
  }
  return {
    dueAt: poolStep.dueAt,
    run: (whenDue: Transaction) => runPoolStep(whenDue, pool, poolStep.name),
  };
}

/** Runs a locked pool's overdue steps in order, each as of the instant at which it fell due. */
export async function catchUpPool(tx: Transaction, poolId: string) {
  const pool = await loadPool(tx, poolId);
  let reached = pool.nextDueAt ?? tx.now;
  let step = await nextStep(tx, pool);
  while (step && step.dueAt <= tx.now) {
    // A closing that had to wait for a claim happens when that claim was decided.
    reached = max([reached, step.dueAt]);
    await step.run(tx.at(reached));
    step = await nextStep(tx, await loadPool(tx, poolId));
  }
  await tx.run("UPDATE pools SET next_due_at = $2 WHERE id = $1", [poolId, step?.dueAt]);
}
