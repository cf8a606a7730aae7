import type { Claim } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { space } from "../../shared/theme/metrics";
import { Inline } from "../../shared/ui/Inline";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { STATUS_LOOKS } from "./statusLooks";

export function ClaimBadges({ claim }: { claim: Claim }) {
  const { t } = useTranslation("claims");
  return (
    <Inline wrap gap={space.xs}>
      <StatusBadge label={t(`status.${claim.status}`)} tone={STATUS_LOOKS[claim.status].tone} />
      {claim.partial && <StatusBadge label={t("badges.partial")} tone="accent" />}
      {claim.appealOf !== null && <StatusBadge label={t("badges.appeal")} />}
      {claim.myVote && <StatusBadge label={t("badges.voted")} icon="check" />}
    </Inline>
  );
}
