import type { ListedPool } from "@rainpot/contract/pools";
import { isFinished } from "@rainpot/rules/lifecycle";
import { partition } from "es-toolkit/array/partition";
import { useTranslation } from "react-i18next";
import { NeedsYouCard } from "../../features/activity/NeedsYouCard";
import { useListPoolsInfiniteQuery } from "../../features/pools/api";
import { useAppNavigation } from "../../shared/routes/navigation";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Button } from "../../shared/ui/Button";
import { ButtonRow } from "../../shared/ui/ButtonRow";
import { Disclosure } from "../../shared/ui/Disclosure";
import { EmptyState } from "../../shared/ui/EmptyState";
import { pagedItems } from "../../shared/ui/pagedItems";
import { QueryPage } from "../../shared/ui/QueryPage";
import { Stack } from "../../shared/ui/Stack";
import { PoolRow } from "./PoolRow";

const rowsOf = (pools: ListedPool[]) => pools.map((pool) => <PoolRow key={pool.id} pool={pool} />);

function WaysIn() {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        icon="add"
        label={t("list.create")}
        onPress={() => navigation.navigate("CreatePool")}
      />
      <Button
        kind="secondary"
        icon="code"
        label={t("list.enterCode")}
        onPress={() => navigation.navigate("JoinPool")}
      />
    </ButtonRow>
  );
}

function PoolList({ pools }: { pools: ListedPool[] }) {
  const { t } = useTranslation("pools");
  if (pools.length === 0) {
    return (
      <EmptyState picture="pot" title={t("list.emptyTitle")} message={t("list.emptyMessage")}>
        <WaysIn />
      </EmptyState>
    );
  }
  const [finished, live] = partition(pools, (pool) => isFinished(pool.status));
  return (
    <>
      <WaysIn />
      {live.length > 0 && <Stack>{rowsOf(live)}</Stack>}
      {finished.length > 0 && (
        <Disclosure
          title={t("list.finished", { number: finished.length })}
          initiallyOpen={live.length === 0}
        >
          {rowsOf(finished)}
        </Disclosure>
      )}
    </>
  );
}

export function MyPoolsScreen() {
  const { t } = useTranslation("ui");
  const query = useListPoolsInfiniteQuery();
  return (
    <QueryPage query={query}>
      {(pages) => (
        <>
          <NeedsYouCard />
          <PoolList pools={pagedItems(pages)} />
          {query.hasNextPage && (
            <ActionButton kind="text" label={t("showMore")} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </QueryPage>
  );
}
