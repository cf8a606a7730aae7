import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useListItemsQuery } from "../../features/items/api";
import { amountDueOn, isPayable, takesItems } from "../../features/items/itemState";
import { useGetPoolQuery } from "../../features/pools/api";
import { BackToPool } from "../../features/pools/BackToPool";
import { together } from "../../shared/api/together";
import { useAppNavigation, type ScreenProps } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";
import { QueryPage } from "../../shared/ui/QueryPage";
import { Stack } from "../../shared/ui/Stack";
import { ItemRow } from "./ItemRow";

function MyItems({ pool, items }: { pool: Pool; items: Item[] }) {
  const { t } = useTranslation("items");
  const navigation = useAppNavigation();
  const { id: poolId, currency } = pool;
  const open = takesItems(pool);
  const amount = open ? amountDueOn(items.filter(isPayable)) : 0;
  const addItem = () => navigation.navigate("AddItem", { poolId });

  if (items.length === 0) {
    return open ? (
      <EmptyState
        picture="item"
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage", { replace: pool })}
      >
        <Button icon="add" label={t("list.add")} onPress={addItem} />
      </EmptyState>
    ) : (
      <EmptyState picture="item" title={t("list.emptyForGood")}>
        <BackToPool poolId={poolId} />
      </EmptyState>
    );
  }
  return (
    <Stack>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} pool={pool} />
      ))}
      {amount > 0 && (
        <Button
          icon="card"
          label={t("list.pay", { amount, currency })}
          onPress={() => navigation.navigate("Pay", { poolId })}
        />
      )}
      {open && <Button kind="secondary" icon="add" label={t("list.add")} onPress={addItem} />}
    </Stack>
  );
}

export function MyItemsScreen({ route }: ScreenProps<"MyItems">) {
  const id = route.params.poolId;
  const query = together({ pool: useGetPoolQuery({ id }), mine: useListItemsQuery({ id }) });
  return (
    <QueryPage query={query}>
      {({ pool, mine }) => <MyItems pool={pool} items={mine.items} />}
    </QueryPage>
  );
}
