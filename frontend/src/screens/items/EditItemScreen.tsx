import { useEffect, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useListItemsQuery } from "../../features/items/api";
import { useGetPoolQuery } from "../../features/pools/api";
import { BackToPool } from "../../features/pools/BackToPool";
import { together } from "../../shared/api/together";
import type { ScreenProps } from "../../shared/routes/navigation";
import { EmptyState } from "../../shared/ui/EmptyState";
import { QueryPage } from "../../shared/ui/QueryPage";
import { DeleteItemButton } from "./DeleteItemButton";
import { EditItemForm } from "./EditItemForm";
import { FixedItem } from "./FixedItem";

export function EditItemScreen({ route, navigation }: ScreenProps<"EditItem">) {
  const { t } = useTranslation("items");
  const { poolId: id, itemId } = route.params;
  const mine = useListItemsQuery({ id });
  const query = together({ pool: useGetPoolQuery({ id }), mine });
  // Leaving waits until the form is gone, or it would ask about changes to a deleted item.
  const [deleted, setDeleted] = useState(false);
  const item = mine.data?.items.find((candidate) => candidate.id === itemId);
  const title = t(item?.can.edit ? "titles.edit" : "titles.view");

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  if (deleted) return null;
  return (
    <QueryPage query={query}>
      {({ pool }) =>
        item ? (
          <>
            {item.can.edit ? (
              <EditItemForm
                key={mine.fulfilledTimeStamp ? "fresh" : "saved"}
                item={item}
                pool={pool}
              />
            ) : (
              <FixedItem item={item} pool={pool} />
            )}
            {item.can.delete && <DeleteItemButton item={item} onDeleted={() => setDeleted(true)} />}
          </>
        ) : (
          <EmptyState picture="item" title={t("gone")}>
            <BackToPool poolId={id} />
          </EmptyState>
        )
      }
    </QueryPage>
  );
}
