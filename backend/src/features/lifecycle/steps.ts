import { daysAfter, mayStart, PAYMENT_REMINDER_DAYS, type PoolStepName } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { recordActivity } from "../activity/record";
import type { PoolRow } from "../poolAccess/poolRow";
import { activatePool } from "../pools/activation";
import { lapseUnpaid, warnUnpaid } from "../pools/unpaid";
import { cancelPool, closePool, endCover } from "./ending";

type Step = (tx: Transaction, pool: PoolRow) => Promise<void> | void;

function warnOfDeadline(tx: Transaction, pool: PoolRow) {
  const missing = pool.minMembers - pool.paidMembers;
  if (missing <= 0) return;
  const params = { deadline: pool.formingDeadline, missing };
  recordActivity(tx, { type: "forming_deadline_near", poolId: pool.id, params });
}

const STEPS: Record<PoolStepName, Step> = {
  warn_of_deadline: warnOfDeadline,
  follow_on: (tx, pool) => (mayStart(pool, tx.now) ? activatePool(tx, pool) : undefined),
  end_forming: (tx, pool) =>
    mayStart(pool, tx.now) ? activatePool(tx, pool) : cancelPool(tx, pool),
  warn_unpaid: (tx, pool) => warnUnpaid(tx, pool, daysAfter(tx.now, PAYMENT_REMINDER_DAYS)),
  lapse_unpaid: lapseUnpaid,
  warn_of_end(tx, { id: poolId, endAt }) {
    if (endAt) recordActivity(tx, { type: "pool_ending", poolId, params: { endAt } });
  },
  end_cover: endCover,
  close: closePool,
};

/** Runs one step of a locked pool's calendar. `tx.now` is the instant at which it fell due. */
export async function runPoolStep(tx: Transaction, pool: PoolRow, name: PoolStepName) {
  await STEPS[name](tx, pool);
  await tx.run("UPDATE pools SET steps_done = array_append(steps_done, $2) WHERE id = $1", [
    pool.id,
    name,
  ]);
}
