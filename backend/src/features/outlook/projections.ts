import { memberGoal, projectStanding, projectStart, type CoveredItem } from "@rainpot/rules";
import { addHours, differenceInHours } from "date-fns";
import { mean } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { Context } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { POOL_COLUMNS, type PoolRow } from "../poolAccess/poolRow";

/**
 * Changes whenever anything that the projections of `pools p` rest on does, in whichever process.
 * After the start, cover changes only with a ledger entry or a claim; before it, an edit too small
 * to move the premium leaves no entry.
 */
export const REVISION = `
  concat_ws(' ', p.id, p.status, p.end_at, p.target_members, p.paid_members, p.reserved,
    (SELECT max(position) FROM ledger_entries WHERE pool_id = p.id),
    (SELECT max(position) FROM claims WHERE pool_id = p.id),
    (SELECT sum(hashint8(declared_value)) FROM items
     WHERE p.status = 'forming' AND pool_id = p.id AND paid_at IS NOT NULL)) AS revision`;

export interface PoolRevision {
  poolId: string;
  startAt: Date | null;
  revision: string;
}

interface Exposure extends PoolRow {
  premiums: number;
  committed: number;
  remainingCovers: number[];
  coveredFroms: (Date | null)[];
}

// One statement, so that the fund, the items and the claims are those of one instant.
const EXPOSURE = `
  WITH counted_claims AS (
    SELECT item_id, sum(amount_requested) AS requested,
           sum(full_payout - coalesce(payout, 0)) AS unpaid
    FROM claims
    WHERE pool_id = $1 AND status IN ('in_review', 'escalated', 'approved')
    GROUP BY item_id
  ), covered_items AS (
    SELECT coalesce(json_agg(i.declared_value - coalesce(c.requested, 0)), '[]') AS remaining_covers,
           coalesce(array_agg(i.covered_from), '{}') AS covered_froms
    FROM items i LEFT JOIN counted_claims c ON c.item_id = i.id
    WHERE i.pool_id = $1 AND i.paid_at IS NOT NULL
  )
  SELECT ${POOL_COLUMNS}, covered_items.*,
         (SELECT coalesce(sum(premium_paid), 0) FROM memberships WHERE pool_id = $1) AS premiums,
         (SELECT coalesce(sum(unpaid), 0) FROM counted_claims) AS committed
  FROM pools p, covered_items
  WHERE p.id = $1`;

async function workOutProjections(db: Queryable, poolId: string, asOf: Date) {
  const pool = await db.one<Exposure>(EXPOSURE, [poolId]);
  const items = pool.remainingCovers.map((remainingCover, index): CoveredItem => ({
    remainingCover,
    coveredFrom: pool.coveredFroms[index] ?? null,
  }));
  return {
    standing: projectStanding(pool, items, asOf),
    atStart: pool.status === "forming" ? projectOnceFull(pool) : null,
  };
}

function projectOnceFull({ remainingCovers: paidValues, ...pool }: Exposure) {
  const members = Math.max(memberGoal(pool), pool.paidMembers);
  const typicalValue = paidValues.length > 0 ? Math.round(mean(paidValues)) : pool.coverCap;
  return projectStart({ ...pool, paidValues }, members, typicalValue);
}

type Projections = Awaited<ReturnType<typeof workOutProjections>>;

const recent = new LRUCache<string, Projections, () => Promise<Projections>>({
  max: 2_000,
  // Readers still get their answer if it is evicted while being worked out.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: workOut }) => workOut(),
});

/** Worked out once per revision and hour of cover, however many members ask at once. */
export function projectionsOf({ db, clock }: Context, { poolId, startAt, revision }: PoolRevision) {
  const now = clock.now();
  const hoursRun = differenceInHours(now, startAt ?? now);
  return recent.forceFetch(`${revision} ${hoursRun}`, {
    context: () => workOutProjections(db, poolId, addHours(startAt ?? now, hoursRun)),
  });
}
