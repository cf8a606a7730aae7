import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../shared/i18n/useFormat";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Disclosure } from "../../../shared/ui/Disclosure";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { Muted } from "../../../shared/ui/Muted";

export function EarlierClaims({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { day, money } = useFormat();
  const navigation = useAppNavigation();
  const { earlierClaims: claims, currency } = claim;
  const whose = claim.myRole === "claimant" ? "mine" : "theirs";
  if (claims.length === 0) return <Muted small>{t(`earlier.${whose}.none`)}</Muted>;
  return (
    <Disclosure title={t(`earlier.${whose}.title`, { count: claims.length })}>
      {claims.map(({ id, itemName, sameItem, type, incidentDate, status, amountRequested }) => (
        <MenuRow
          key={id}
          title={sameItem ? t("earlier.sameItem") : itemName || t("removedItem")}
          subtitle={[t(`type.${type}`), day(incidentDate), t(`status.${status}`)].join(" · ")}
          value={money(amountRequested, currency)}
          onPress={() => navigation.push("Claim", { claimId: id })}
        />
      ))}
    </Disclosure>
  );
}
