import type { MemberStage } from "@rainpot/contract/members";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../shared/ui/StatusBadge";

const LOOKS = {
  joined: { tone: "neutral", icon: "clock" },
  pending: { tone: "accent", icon: "pending" },
  failed: { tone: "negative", icon: "failed" },
  paid: { tone: "positive", icon: "done" },
  refunded: { tone: "neutral", icon: "refund" },
} as const;

export function StageBadge({ stage }: { stage: MemberStage }) {
  const { t } = useTranslation("members");
  return <StatusBadge label={t(`stage.${stage}`)} {...LOOKS[stage]} />;
}
