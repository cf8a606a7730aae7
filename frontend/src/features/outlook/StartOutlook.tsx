import type { Outlook, StartProjection } from "@rainpot/contract/outlook";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useFormat } from "../../shared/i18n/useFormat";
import { space } from "../../shared/theme/metrics";
import { Card } from "../../shared/ui/Card";
import { Facts } from "../../shared/ui/Facts";
import { Stack } from "../../shared/ui/Stack";
import { Assumptions } from "./Assumptions";
import { ChanceBySize } from "./ChanceBySize";
import { LikelyRefund } from "./LikelyRefund";
import { Verdict } from "./Verdict";

interface Props {
  start: StartProjection;
  basis: Pick<Outlook, "currency" | "periodMonths" | "lossRate">;
}

/** A pool that is planned or forming, as it would start. The children may change its size. */
export function StartOutlook({ start, basis, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation("outlook");
  const { money } = useFormat();
  const { currency, periodMonths, lossRate } = basis;
  return (
    <Card icon="chart" title={t("titleAtStart", { size: start.members })}>
      <Verdict chance={start.fullPayoutChance} periodMonths={periodMonths} />
      <ChanceBySize start={start} />
      {children}
      <Divider />
      <Stack gap={space.sm}>
        <Facts facts={[{ label: t("surplus"), value: money(start.expectedSurplus, currency) }]} />
        <LikelyRefund refund={start.refund} currency={currency} />
      </Stack>
      <Assumptions lossRate={lossRate} counted={t("assumptions.atStart")} />
    </Card>
  );
}
