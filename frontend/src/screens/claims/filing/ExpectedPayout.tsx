import type { NewClaim } from "@rainpot/contract/claims";
import { fullPayout } from "@rainpot/rules/claims";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../shared/ui/Notice";

export function ExpectedPayout({ coverLeft, currency }: { coverLeft: number; currency: string }) {
  const { t } = useTranslation("claims");
  const amount = useWatch<NewClaim, "amountRequested">({ name: "amountRequested" });
  if (!amount || amount > coverLeft) return null;
  return (
    <Notice icon="payout" message={t("filing.payout", { payout: fullPayout(amount), currency })} />
  );
}
