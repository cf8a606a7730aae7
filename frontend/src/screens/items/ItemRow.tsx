import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { Thumbnail } from "../../features/photos/Thumbnail";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Inline } from "../../shared/ui/Inline";
import { MoneyText } from "../../shared/ui/MoneyText";
import { Muted } from "../../shared/ui/Muted";
import { Row } from "../../shared/ui/Row";
import { ItemBadge } from "./ItemBadge";

export function ItemRow({ item, pool }: { item: Item; pool: Pool }) {
  const { t } = useTranslation("items");
  const navigation = useAppNavigation();
  const raised = item.raisedValue !== null;
  return (
    <Row
      leading={<Thumbnail url={item.photoUrls[0]} />}
      title={item.name}
      subtitle={t(raised ? "worthOnceRaised" : "worth", { replace: item })}
      onPress={() => navigation.navigate("EditItem", { poolId: pool.id, itemId: item.id })}
    >
      <Inline spread>
        <ItemBadge item={item} pool={pool} />
        <Inline wrap>
          <Muted>{t(raised ? "difference" : "premium")}</Muted>
          <MoneyText amount={raised ? item.amountDue : item.premium} currency={item.currency} />
        </Inline>
      </Inline>
    </Row>
  );
}
