import { useTranslation } from "react-i18next";
import { useGetClaimOptionsQuery } from "../../../features/claims/api";
import type { ScreenProps } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { BlockedItems } from "./BlockedItems";
import { ClaimForm } from "./ClaimForm";

export function FileClaimScreen({ route, navigation }: ScreenProps<"FileClaim">) {
  const { poolId, itemId } = route.params;
  const { t } = useTranslation(["claims", "errors"]);
  const query = useGetClaimOptionsQuery({ id: poolId });
  return (
    <QueryPage query={query}>
      {({ items, obstacle, currency, terms }) => {
        const claimable = items.filter((item) => !item.obstacle);
        return (
          <>
            {items.length === 0 && (
              <EmptyState
                picture="item"
                title={t("filing.nothingTitle")}
                message={obstacle ? t(`errors:${obstacle}`) : t("filing.noItems")}
              >
                <Button
                  kind="secondary"
                  label={t("filing.toItems")}
                  onPress={() => navigation.popTo("MyItems", { poolId })}
                />
              </EmptyState>
            )}
            <BlockedItems items={items} />
            {claimable.length > 0 && (
              <ClaimForm
                poolId={poolId}
                currency={currency}
                terms={terms}
                items={claimable}
                itemId={itemId}
              />
            )}
          </>
        );
      }}
    </QueryPage>
  );
}
