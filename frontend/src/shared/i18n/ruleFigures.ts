import { JURY_SIZE, PAYOUT_PERCENT } from "@rainpot/rules/claims";
import { FORMING_DAYS } from "@rainpot/rules/lifecycle";

/** For the sentences that explain the rules. */
export const RULE_FIGURES = {
  payoutPercent: PAYOUT_PERCENT,
  jurySize: JURY_SIZE,
  formingDays: FORMING_DAYS,
};
