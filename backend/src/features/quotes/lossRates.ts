import { fromPpm, toPpm, type Category } from "@rainpot/rules";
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

export async function lossRateOf(db: Queryable, category: Category) {
  const row = await db.one<LossRateRow>(
    "SELECT category, loss_rate_ppm FROM loss_rates WHERE category = $1",
    [category],
  );
  return fromPpm(row.lossRatePpm);
}

/** Applies to new quotes. A pool keeps the rate that it was created with. */
export async function setLossRate(db: Queryable, category: Category, lossRate: number) {
  await db.run("UPDATE loss_rates SET loss_rate_ppm = $2 WHERE category = $1", [
    category,
    toPpm(lossRate),
  ]);
}
