import type { Outlook } from "@rainpot/contract";
import { fromPpm, forPayerOf, type PeriodMonths } from "@rainpot/rules";
import type { Context } from "../../shared/context";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";
import { projectionsOf, REVISION, type PoolRevision } from "./projections";

interface OutlookRow extends PoolRevision {
  currency: string;
  periodMonths: PeriodMonths;
  lossRatePpm: number;
  premiumPaid: number;
}

const COLUMNS = `
  p.id AS pool_id, p.next_due_at, p.start_at, p.currency, p.period_months, p.loss_rate_ppm,
  ${REVISION}`;

const FOR_MEMBER = `
  SELECT ${COLUMNS}, m.premium_paid
  FROM ${POOL_OF_MEMBER}`;

const FOR_JOINER = `SELECT ${COLUMNS}, 0 AS premium_paid FROM pools p WHERE p.id = $1`;

async function toOutlook(context: Context, row: OutlookRow): Promise<Outlook> {
  const { standing, atStart } = await projectionsOf(context, row);
  return {
    ...forPayerOf(row.premiumPaid, standing),
    currency: row.currency,
    periodMonths: row.periodMonths,
    lossRate: fromPpm(row.lossRatePpm),
    atStart: atStart && forPayerOf(row.premiumPaid, atStart),
  };
}

export const getOutlook = async (context: Context, poolId: string, userId: string) =>
  toOutlook(context, await readAsMember<OutlookRow>(context, FOR_MEMBER, [poolId, userId]));

/** For someone whose invite has been checked. */
export const outlookForJoiner = async (context: Context, poolId: string) =>
  toOutlook(context, await context.db.one<OutlookRow>(FOR_JOINER, [poolId]));
