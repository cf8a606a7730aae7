import type { ClaimableItem } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Notice } from "../../../shared/ui/Notice";

/** Says why an item is missing from the form, and leads to the claim that is in its way. */
export function BlockedItems({ items }: { items: ClaimableItem[] }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  return items.map((item) => {
    if (!item.obstacle) return null;
    const claimId = item.openClaimId ?? item.appealableClaimId;
    return (
      <Notice
        key={item.id}
        tone="neutral"
        title={item.name}
        message={t(`filing.obstacle.${item.obstacle}`, { date: item.earliestDate })}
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
