import type { Api, Parsed, Quote } from "@rainpot/contract";
import {
  fromPpm,
  LOADING_PPM,
  lossChance,
  minMembersFor,
  premiumFor,
  projectRefund,
  projectStart,
  toPpm,
} from "@rainpot/rules";
import type { Queryable } from "../../shared/database/queries";
import { lossRateOf } from "./lossRates";

export async function getQuote(
  db: Queryable,
  request: Parsed<Api["getQuote"], "body">,
): Promise<Quote> {
  const { category, coverCap, periodMonths, currency, declaredValue = coverCap } = request;
  const lossRate = await lossRateOf(db, category);
  const loading = fromPpm(LOADING_PPM);
  const tariff = { lossRatePpm: toPpm(lossRate), loadingPpm: LOADING_PPM, periodMonths, currency };
  const minMembers = minMembersFor(tariff);
  const premium = premiumFor(declaredValue, tariff);

  const emptyPool = { ...tariff, minMembers, paidMembers: 0, paidValues: [], fundBalance: 0 };
  const projection = projectStart(emptyPool, request.members ?? minMembers, declaredValue);
  return {
    ...projection,
    refund: projectRefund(projection, premium),
    premiumRate: fromPpm(toPpm(lossChance(tariff) * (1 + loading))),
    currency,
    periodMonths,
    lossRate,
    loading,
    minMembers,
    declaredValue,
    premium,
  };
}
