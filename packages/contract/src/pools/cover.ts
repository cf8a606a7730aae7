import { CATEGORIES, coverCapLimits, PERIOD_MONTHS } from "@rainpot/rules/actuary";
import { isCurrency } from "@rainpot/rules/money";
import { z } from "zod";
import { problem } from "../core";

export const category = z.enum(CATEGORIES);
export const periodMonths = z.literal(PERIOD_MONTHS);

/** What a quote depends on. An object made of these is refined with `checkCoverCap`. */
export const coverFields = {
  category,
  coverCap: z.int("not_minor_units"),
  periodMonths,
  currency: z.string().trim().toUpperCase().refine(isCurrency, problem("not_a_currency")),
};

export function checkCoverCap(
  { coverCap, currency }: { coverCap: number; currency: string },
  context: z.RefinementCtx,
) {
  if (!isCurrency(currency)) return;
  const { min, max } = coverCapLimits(currency);
  if (coverCap >= min && coverCap <= max) return;
  context.addIssue({
    code: "custom",
    path: ["coverCap"],
    ...problem("amount_out_of_range", { min, max, currency }),
  });
}
