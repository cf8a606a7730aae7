import type { PoolSummary } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useGetPoolSummaryQuery } from "../../features/pools/api";
import { PoolStatusBadge } from "../../features/pools/PoolStatusBadge";
import { useFormat } from "../../shared/i18n/useFormat";
import { useAppNavigation, type ScreenProps } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Facts } from "../../shared/ui/Facts";
import { MoneyText } from "../../shared/ui/MoneyText";
import { PositionCard } from "../../shared/ui/PositionCard";
import { QueryPage } from "../../shared/ui/QueryPage";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { finalStanding } from "./standing";
import { StandingCard } from "./StandingCard";
import { StepButton } from "./StepButton";

const TRANSFER_LOOKS = {
  pending: { tone: "primary", icon: "pending" },
  paid: { tone: "positive", icon: "done" },
  failed: { tone: "negative", icon: "warning" },
} as const;

function Outcome({ summary }: { summary: PoolSummary }) {
  const { t } = useTranslation("pools");
  const { status, refund } = summary;
  if (status === "closed" || status === "cancelled") {
    return <StandingCard standing={finalStanding(status, refund)} pool={summary} />;
  }
  return (
    <PositionCard
      icon="clock"
      title={t("summary.unfinished")}
      detail={t("summary.unfinishedDetail")}
      badge={<PoolStatusBadge status={status} />}
    />
  );
}

function Totals({ poolName, currency, premiums, payouts, surplus, finishedAt }: PoolSummary) {
  const { t } = useTranslation("pools");
  return (
    <Card icon="pools" title={poolName}>
      <Facts
        facts={[
          {
            label: t("figures.premiums"),
            value: <MoneyText amount={premiums} currency={currency} direction="in" />,
          },
          {
            label: t("figures.payouts"),
            value: <MoneyText amount={payouts} currency={currency} direction="out" />,
          },
        ]}
      />
      <Divider />
      <Facts
        facts={[
          {
            label: t(finishedAt ? "figures.surplus" : "summary.soFar"),
            value: <MoneyText amount={surplus} currency={currency} />,
          },
        ]}
      />
    </Card>
  );
}

function MyPart({ currency, premiums, premiumPaid, refund, refundStatus }: PoolSummary) {
  const { t } = useTranslation("pools");
  const { money, percent } = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card
      icon="person"
      title={t("summary.yourPart")}
      action={
        refundStatus && (
          <StatusBadge
            label={t(`summary.transfer.${refundStatus}`)}
            {...TRANSFER_LOOKS[refundStatus]}
          />
        )
      }
    >
      <Facts
        facts={[
          { label: t("summary.premiumPaid"), value: money(premiumPaid, currency) },
          premiums > 0 && { label: t("summary.share"), value: percent(premiumPaid / premiums) },
          refund !== null && {
            label: t("figures.refund"),
            value: <MoneyText amount={refund} currency={currency} direction="in" />,
          },
        ]}
      />
      {refundStatus === "failed" && (
        <Button
          icon="refresh"
          label={t("summary.retry")}
          onPress={() => navigation.navigate("MyMoney")}
        />
      )}
    </Card>
  );
}

export function CloseSummaryScreen({ route }: ScreenProps<"CloseSummary">) {
  const { poolId } = route.params;
  const query = useGetPoolSummaryQuery({ id: poolId });
  return (
    <QueryPage query={query}>
      {(summary) => (
        <>
          <Outcome summary={summary} />
          <Totals {...summary} />
          <MyPart {...summary} />
          <StepButton kind="secondary" to="books" poolId={poolId} />
        </>
      )}
    </QueryPage>
  );
}
