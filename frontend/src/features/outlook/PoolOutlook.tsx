import type { Outlook } from "@rainpot/contract/outlook";
import { useTranslation } from "react-i18next";
import { Card } from "../../shared/ui/Card";
import { Assumptions } from "./Assumptions";
import { LikelyRefund } from "./LikelyRefund";
import { PayoutBands } from "./PayoutBands";
import { StartOutlook } from "./StartOutlook";
import { Verdict } from "./Verdict";

export function PoolOutlook({ outlook }: { outlook: Outlook }) {
  const { t } = useTranslation("outlook");
  if (outlook.atStart) return <StartOutlook start={outlook.atStart} basis={outlook} />;
  return (
    <Card icon="chart" title={t("title")}>
      <Verdict chance={outlook.fullPayoutChance} periodMonths={outlook.periodMonths} />
      <PayoutBands bands={outlook.payoutBands} />
      <LikelyRefund refund={outlook.refund} currency={outlook.currency} />
      <Assumptions lossRate={outlook.lossRate} counted={t("assumptions.running")} />
    </Card>
  );
}
