import { useTranslation } from "react-i18next";
import { useGetClaimOptionsQuery, useListClaimsInfiniteQuery } from "../../features/claims/api";
import { BackToPool } from "../../features/pools/BackToPool";
import { useMemberName } from "../../shared/i18n/useMemberName";
import type { ScreenProps } from "../../shared/routes/navigation";
import { space } from "../../shared/theme/metrics";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Heading } from "../../shared/ui/Heading";
import { Inline } from "../../shared/ui/Inline";
import { PagedList } from "../../shared/ui/PagedList";
import { ClaimRow } from "./ClaimRow";

export function ClaimsScreen({ route, navigation }: ScreenProps<"Claims">) {
  const { poolId } = route.params;
  const { t } = useTranslation(["claims", "errors"]);
  const nameOf = useMemberName();
  const claims = useListClaimsInfiniteQuery({ id: poolId });
  const options = useGetClaimOptionsQuery({ id: poolId }).data;
  return (
    <PagedList
      query={claims}
      keyOf={(claim) => claim.id}
      renderItem={(claim) => <ClaimRow claim={claim} source={nameOf(claim.claimantName)} />}
      header={
        options && (
          <Inline spread style={{ rowGap: space.md }}>
            <Heading>{options.poolName}</Heading>
            {!options.obstacle && (
              <Button
                icon="add"
                label={t("list.file")}
                onPress={() => navigation.navigate("FileClaim", { poolId })}
              />
            )}
          </Inline>
        )
      }
      empty={
        <EmptyState
          picture="claim"
          title={t("list.emptyTitle")}
          message={options?.obstacle ? t(`errors:${options.obstacle}`) : t("list.emptyMessage")}
        >
          <BackToPool poolId={poolId} />
        </EmptyState>
      }
    />
  );
}
