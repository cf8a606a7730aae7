import type { Member } from "@rainpot/contract/members";
import type { Pool, PoolConsequences } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListMembersInfiniteQuery } from "../../../features/members/api";
import { useHandOver } from "../../../features/members/useHandOver";
import { useSearch } from "../../../features/members/useSearch";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { Button } from "../../../shared/ui/Button";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { Muted } from "../../../shared/ui/Muted";
import { pagedItems } from "../../../shared/ui/pagedItems";
import { QueryView } from "../../../shared/ui/QueryView";
import { SearchBox } from "../../../shared/ui/SearchBox";
import { Sheet } from "../../../shared/ui/Sheet";
import { BlockedRow } from "./BlockedRow";

function SuccessorSheet({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation(["poolSettings", "members", "ui"]);
  const nameOf = useMemberName();
  const handOver = useHandOver(pool);
  const { typed, setTyped, search } = useSearch();
  const paid = useListMembersInfiniteQuery({ id: pool.id, query: { stage: "paid", search } });
  const candidates = pagedItems(paid.data).filter((member) => member.role !== "organizer");

  const toRow = (member: Member) => (
    <MenuRow
      key={member.userId}
      icon="person"
      title={nameOf(member.displayName)}
      subtitle={t("handOver.joined", { when: member.joinedAt })}
      onPress={() => {
        onClose();
        handOver(member);
      }}
    />
  );
  const nobody = <Muted centered>{t(search ? "ui:noMatch" : "handOver.nobody")}</Muted>;

  return (
    <Sheet title={t("handOver.title")} onClose={onClose}>
      <SearchBox label={t("members:search.name")} value={typed} onChange={setTyped} />
      <QueryView query={paid}>
        {() => (candidates.length > 0 ? candidates.map(toRow) : nobody)}
      </QueryView>
      {paid.hasNextPage && (
        <Button
          kind="text"
          label={t("ui:showMore")}
          busy={paid.isFetchingNextPage}
          onPress={() => void paid.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

export function HandOverRow({
  pool,
  effect,
}: {
  pool: Pool;
  effect: PoolConsequences["handOver"];
}) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const [choosing, setChoosing] = useState(false);
  const title = t("handOver.action");
  if (effect.obstacle) return <BlockedRow title={title} reason={t(`errors:${effect.obstacle}`)} />;
  return (
    <>
      <MenuRow
        icon="organizer"
        title={title}
        subtitle={t("handOver.hint")}
        onPress={() => setChoosing(true)}
      />
      {choosing && <SuccessorSheet pool={pool} onClose={() => setChoosing(false)} />}
    </>
  );
}
