import type { ClaimOptions } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useGetClaimOptionsQuery } from "../../../features/claims/api";
import { BackToPool } from "../../../features/pools/BackToPool";
import { useAppNavigation, type ScreenProps } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { BlockedItems } from "./BlockedItems";
import { ClaimForm } from "./ClaimForm";

function NothingToClaim({ poolId, options }: { poolId: string; options: ClaimOptions }) {
  const { t } = useTranslation(["claims", "errors"]);
  const navigation = useAppNavigation();
  const { items, obstacle } = options;
  if (items.length > 0) {
    return (
      <EmptyState picture="claim" title={t("filing.notNow")}>
        <BlockedItems items={items} />
        <BackToPool poolId={poolId} />
      </EmptyState>
    );
  }
  return (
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
  );
}

export function FileClaimScreen({ route }: ScreenProps<"FileClaim">) {
  const { poolId, itemId } = route.params;
  const query = useGetClaimOptionsQuery({ id: poolId });
  return (
    <QueryPage query={query}>
      {(options) => {
        const { items, currency, terms } = options;
        const claimable = items.filter((item) => !item.obstacle);
        if (claimable.length === 0) return <NothingToClaim poolId={poolId} options={options} />;
        return (
          <>
            <BlockedItems items={items} />
            <ClaimForm
              poolId={poolId}
              currency={currency}
              terms={terms}
              items={claimable}
              itemId={itemId}
            />
          </>
        );
      }}
    </QueryPage>
  );
}
