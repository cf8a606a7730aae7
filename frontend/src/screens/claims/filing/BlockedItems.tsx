import type { ClaimableItem } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { OpenClaimButton } from "../../../features/claims/OpenClaimButton";
import { Notice } from "../../../shared/ui/Notice";

/** Says what limits a new claim on an item, and leads to the earlier claim behind that. */
export function BlockedItems({ items }: { items: ClaimableItem[] }) {
  const { t } = useTranslation("claims");
  return items.map((item) => {
    const claimId = item.openClaimId ?? item.appealableClaimId;
    if (!item.obstacle && !claimId) return null;
    return (
      <Notice
        key={item.id}
        tone="neutral"
        title={item.name}
        message={t(`filing.obstacle.${item.obstacle ?? "appealable"}`, { date: item.earliestDate })}
      >
        {claimId !== null && (
          <OpenClaimButton
            kind="outlined"
            claimId={claimId}
            label={item.openClaimId ? undefined : t("filing.openToAppeal")}
          />
        )}
      </Notice>
    );
  });
}
