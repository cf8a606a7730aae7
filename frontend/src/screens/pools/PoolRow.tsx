import type { ListedPool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { MemberProgress } from "../../features/pools/MemberProgress";
import { PoolStatusBadge } from "../../features/pools/PoolStatusBadge";
import { certainStart } from "../../features/pools/renewalStart";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Facts } from "../../shared/ui/Facts";
import { IconTile } from "../../shared/ui/IconTile";
import { Inline } from "../../shared/ui/Inline";
import { MoneyText } from "../../shared/ui/MoneyText";
import { Muted } from "../../shared/ui/Muted";
import { Row } from "../../shared/ui/Row";

const SUBTITLES = {
  forming: "list.joinBy",
  active: "list.runsUntil",
  closing: "list.ended",
  closed: "list.ended",
  cancelled: "list.neverStarted",
} as const;

export function PoolRow({ pool }: { pool: ListedPool }) {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  const { currency } = pool;
  const refund = pool.membership.refundAmount ?? 0;
  const finished = isFinished(pool.status);
  const formingDeadline = certainStart(pool) ?? pool.formingDeadline;
  return (
    <Row
      leading={<IconTile icon={pool.category} tone={finished ? "neutral" : "primary"} />}
      title={pool.name}
      subtitle={t(SUBTITLES[pool.status], { replace: { ...pool, formingDeadline } })}
      onPress={() => navigation.navigate("Pool", { poolId: pool.id })}
    >
      <Inline spread>
        <PoolStatusBadge status={pool.status} />
        <Inline wrap>
          <Muted>{t("figures.fund")}</Muted>
          <MoneyText amount={pool.fundBalance} currency={currency} />
        </Inline>
      </Inline>
      <MemberProgress pool={pool} />
      {refund > 0 && (
        <Facts
          facts={[
            {
              label: t("figures.refund"),
              value: <MoneyText amount={refund} currency={currency} direction="in" />,
            },
          ]}
        />
      )}
    </Row>
  );
}
