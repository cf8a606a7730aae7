import type { ClaimableItem } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Notice } from "../../../shared/ui/Notice";

/** Says what limits a new claim on an item, and leads to the earlier claim behind that. */
export function BlockedItems({ items }: { items: ClaimableItem[] }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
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
          <Button
            kind="outlined"
            label={t(item.openClaimId ? "filing.openClaim" : "filing.openToAppeal")}
            onPress={() => navigation.navigate("Claim", { claimId })}
          />
        )}
      </Notice>
    );
  });
}
