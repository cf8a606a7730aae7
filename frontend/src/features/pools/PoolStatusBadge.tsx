import type { PoolStatus } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../shared/ui/StatusBadge";

const LOOKS = {
  forming: { tone: "primary", icon: "members" },
  active: { tone: "positive", icon: "shield" },
  closing: { tone: "accent", icon: "clock" },
  closed: { tone: "neutral", icon: "finish" },
  cancelled: { tone: "neutral", icon: "cancel" },
} as const;

export function PoolStatusBadge({ status }: { status: PoolStatus }) {
  const { t } = useTranslation("pools");
  return <StatusBadge label={t(`status.${status}`)} {...LOOKS[status]} />;
}
