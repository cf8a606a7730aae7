import {
  earlyEnd,
  filingDeadline,
  obstacleTo,
  paymentDeadline,
  periodEnd,
  type Power,
} from "@rainpot/rules";
import type { Context } from "../../shared/context";
import { requireOrganizer } from "../poolAccess/poolRow";
import { readSituation } from "../pools/powers";

const COUNT_PAYERS = `
  SELECT count(*) FILTER (WHERE premium_paid > 0) AS paid,
         count(*) FILTER (WHERE premium_paid = 0) AS unpaid
  FROM memberships WHERE pool_id = $1`;

export async function getConsequences(context: Context, poolId: string, userId: string) {
  const pool = await readSituation(context, poolId, userId);
  requireOrganizer(pool, userId);
  const members = await context.db.one<{ paid: number; unpaid: number }>(COUNT_PAYERS, [poolId]);
  const now = context.clock.now();

  function unlessBlocked<Effect>(power: Power, effect: Effect) {
    const obstacle = obstacleTo(power, pool, now);
    return obstacle ? { obstacle } : { obstacle, ...effect };
  }

  const { fundBalance } = pool;
  const fullEnd = pool.endAt ?? periodEnd(now, pool.periodMonths, pool.timeZone);
  const shortEnd = earlyEnd(fullEnd, now);
  return {
    start: unlessBlocked("start", {
      endAt: fullEnd,
      fundBalance,
      unpaidMembers: members.unpaid,
      payBy: paymentDeadline(now),
    }),
    cancel: unlessBlocked("cancel", { refundTotal: fundBalance, refundedMembers: members.paid }),
    endEarly: unlessBlocked("endEarly", {
      endAt: shortEnd,
      refundsFrom: filingDeadline(shortEnd),
      surplus: fundBalance,
    }),
    handOver: unlessBlocked("handOver", { fundBalance }),
  };
}
