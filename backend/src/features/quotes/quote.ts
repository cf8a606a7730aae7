import type { Api, Parsed, Quote } from "@rainpot/contract";
import { forPayerOf, fromPpm, lossChance, premiumFor, projectStart, toPpm } from "@rainpot/rules";
import type { Queryable } from "../../shared/database/queries";
import { todaysQuote } from "./lossRates";

export async function getQuote(
  db: Queryable,
  request: Parsed<Api["getQuote"], "body">,
): Promise<Quote> {
  const { coverCap, periodMonths, currency, declaredValue = coverCap } = request;
  const { minMembers, ...rates } = await todaysQuote(db, request);
  const tariff = { ...rates, periodMonths, currency };
  const loading = fromPpm(tariff.loadingPpm);
  const premium = premiumFor(declaredValue, tariff);

  const emptyPool = { ...tariff, minMembers, paidMembers: 0, paidValues: [], fundBalance: 0 };
  const projection = projectStart(emptyPool, request.members ?? minMembers, declaredValue);
  return {
    ...forPayerOf(premium, projection),
    premiumRate: fromPpm(toPpm(lossChance(tariff) * (1 + loading))),
    currency,
    periodMonths,
    lossRate: fromPpm(tariff.lossRatePpm),
    loading,
    minMembers,
    declaredValue,
    premium,
  };
}
