import {
  fromPpm,
  LOADING_PPM,
  minMembersFor,
  toPpm,
  type Category,
  type PeriodMonths,
} from "@rainpot/rules";
import type { Queryable } from "../../shared/database/queries";

interface LossRateRow {
  category: Category;
  lossRatePpm: number;
}

export async function listLossRates(db: Queryable) {
  const rows = await db.rows<LossRateRow>(
    "SELECT category, loss_rate_ppm FROM loss_rates ORDER BY category",
  );
  return rows.map((row) => ({ category: row.category, lossRate: fromPpm(row.lossRatePpm) }));
}

/** The rates and the minimum that a pool would get if it were created now. */
export async function todaysQuote(
  db: Queryable,
  { category, periodMonths }: { category: Category; periodMonths: PeriodMonths },
) {
  const { lossRatePpm } = await db.one<Pick<LossRateRow, "lossRatePpm">>(
    "SELECT loss_rate_ppm FROM loss_rates WHERE category = $1",
    [category],
  );
  const minMembers = minMembersFor({ lossRatePpm, periodMonths });
  return { lossRatePpm, loadingPpm: LOADING_PPM, minMembers };
}

/** Applies to new quotes. A pool keeps the rate that it was created with. */
export async function setLossRate(db: Queryable, category: Category, lossRate: number) {
  await db.run("UPDATE loss_rates SET loss_rate_ppm = $2 WHERE category = $1", [
    category,
    toPpm(lossRate),
  ]);
}
