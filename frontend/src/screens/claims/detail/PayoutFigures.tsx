import type { ClaimDetail } from "@rainpot/contract/claims";
import { PAYOUT_PERCENT } from "@rainpot/rules/claims";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../shared/i18n/useFormat";
import { Figures } from "../../../shared/ui/Figures";
import { Notice } from "../../../shared/ui/Notice";

export function PayoutFigures({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { money } = useFormat();
  const { currency, amountRequested, fullPayout, status } = claim;
  const payout = claim.payout ?? claim.payoutIfApproved;
  if (payout === null) return null;

  const missing = fullPayout - payout;
  const stage = status === "approved" || status === "paid" ? status : "undecided";
  return (
    <Figures
      headline={{
        label: t(stage === "undecided" ? "money.ifApproved" : "money.payout"),
        value: money(payout, currency),
      }}
      figures={[
        { label: t("money.requested"), value: money(amountRequested, currency) },
        {
          label: t("money.ownShare", { percent: 100 - PAYOUT_PERCENT }),
          value: money(amountRequested - fullPayout, currency),
        },
      ]}
    >
      {missing > 0 && (
        <Notice tone="accent" message={t(`money.short.${stage}`, { missing, currency })} />
      )}
    </Figures>
  );
}
