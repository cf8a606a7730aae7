import type { Pool } from "@rainpot/contract/pools";
import { WAITING_DAYS } from "@rainpot/rules/actuary";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { PoolStatusBadge } from "../../features/pools/PoolStatusBadge";
import type { Tone } from "../../shared/theme/theme";
import type { IconName } from "../../shared/ui/icons";
import { PositionCard } from "../../shared/ui/PositionCard";
import type { Standing, StandingKind } from "./standing";

const LOOKS: Record<StandingKind, { icon: IconName; tone: Tone }> = {
  noItem: { icon: "item", tone: "accent" },
  organizerNoItem: { icon: "organizer", tone: "primary" },
  lateNoItem: { icon: "item", tone: "accent" },
  tooLate: { icon: "clock", tone: "neutral" },
  due: { icon: "wallet", tone: "accent" },
  renewalDue: { icon: "renew", tone: "accent" },
  pending: { icon: "pending", tone: "primary" },
  failed: { icon: "warning", tone: "negative" },
  gathering: { icon: "done", tone: "primary" },
  gatheringMinimum: { icon: "done", tone: "primary" },
  minimumReached: { icon: "calendar", tone: "primary" },
  renewed: { icon: "calendar", tone: "primary" },
  waiting: { icon: "clock", tone: "primary" },
  covered: { icon: "shield", tone: "positive" },
  claimOpen: { icon: "jury", tone: "primary" },
  usedUp: { icon: "payout", tone: "neutral" },
  filing: { icon: "clock", tone: "primary" },
  settling: { icon: "jury", tone: "primary" },
  closed: { icon: "finish", tone: "neutral" },
  closedWithRefund: { icon: "refund", tone: "positive" },
  cancelled: { icon: "cancel", tone: "neutral" },
  cancelledWithRefund: { icon: "refund", tone: "primary" },
};

interface Props {
  standing: Standing;
  pool: Pick<Pool, "status" | "currency" | "timeZone">;
}

export function StandingCard({ standing, pool, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation("pools");
  const { kind, count } = standing;
  const { currency, timeZone } = pool;
  const values = { count, replace: { ...standing, currency, timeZone, waitingDays: WAITING_DAYS } };
  return (
    <PositionCard
      {...LOOKS[kind]}
      title={t(`standing.${kind}.title`, values)}
      detail={t(`standing.${kind}.detail`, values)}
      badge={<PoolStatusBadge status={pool.status} />}
    >
      {children}
    </PositionCard>
  );
}
