import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { Thumbnail } from "../../features/photos/Thumbnail";
import { useAppNavigation } from "../../shared/routes/navigation";
import { MoneyText } from "../../shared/ui/MoneyText";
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
      trailing={
        <MoneyText
          amount={raised ? item.amountDue : item.premium}
          currency={item.currency}
          caption={t(raised ? "difference" : "premium")}
        />
      }
      onPress={() => navigation.navigate("EditItem", { poolId: pool.id, itemId: item.id })}
    >
      <ItemBadge item={item} pool={pool} />
    </Row>
  );
}
