import { coverBought, premiumFor } from "@rainpot/rules";
import { Refusal } from "../../shared/refusal";
import type { PoolRow } from "../poolAccess/poolRow";

/** What an item of this value costs in the pool now, and the cover that it gets. */
export function quoteItem(pool: PoolRow, now: Date, declaredValue = pool.coverCap) {
  const { coverCap: cap, currency } = pool;
  if (declaredValue > cap) {
    throw new Refusal("value_above_cap", { field: "declaredValue", params: { cap, currency } });
  }
  const cover = coverBought(pool, now);
  if (!cover) throw new Refusal("no_cover_left");
  return { declaredValue, premium: premiumFor(declaredValue, pool), currency, ...cover };
}
