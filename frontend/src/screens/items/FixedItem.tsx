import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { OpenClaimButton } from "../../features/claims/OpenClaimButton";
import { itemState } from "../../features/items/itemState";
import { PhotoStrip } from "../../features/photos/PhotoStrip";
import { useFormat } from "../../shared/i18n/useFormat";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Facts } from "../../shared/ui/Facts";
import { Notice } from "../../shared/ui/Notice";
import { ItemBadge } from "./ItemBadge";
import { useCoverFacts } from "./useCoverFacts";

/** An item that can no longer be edited. */
export function FixedItem({ item, pool }: { item: Item; pool: Pool }) {
  const { t } = useTranslation(["items", "pools", "errors"]);
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const coverFacts = useCoverFacts(pool);
  return (
    <>
      <Card title={item.name} action={<ItemBadge item={item} pool={pool} />}>
        <PhotoStrip urls={item.photoUrls} label={t("fields.photos")} />
        <Facts
          facts={[
            { label: t("fields.value"), value: money(item.declaredValue, item.currency) },
            { label: t("premium"), value: money(item.premium, item.currency) },
            ...(item.coveredFrom ? coverFacts(item) : []),
            item.serialNumber !== null && {
              label: t("fields.serialNumber"),
              value: item.serialNumber,
            },
          ]}
        />
      </Card>
      <Notice tone="neutral" icon="lock" message={t("errors:item_locked")} />
      {item.openClaimId ? <OpenClaimButton claimId={item.openClaimId} /> : null}
      {itemState(item, pool) === "covered" && (
        <Button
          icon="claim"
          label={t("pools:go.fileClaim")}
          onPress={() => navigation.navigate("FileClaim", { poolId: pool.id, itemId: item.id })}
        />
      )}
    </>
  );
}
