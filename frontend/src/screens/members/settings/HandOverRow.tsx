import type { Member } from "@rainpot/contract/members";
import type { Pool, PoolConsequences } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListMembersInfiniteQuery } from "../../../features/members/api";
import { HandOverDialog } from "../../../features/members/HandOverDialog";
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
import { DialogRow } from "./DialogRow";

function SuccessorSheet({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation(["poolSettings", "members", "ui"]);
  const nameOf = useMemberName();
  const [chosen, setChosen] = useState<Member>();
  const { typed, setTyped, search } = useSearch();
  const paid = useListMembersInfiniteQuery({ id: pool.id, query: { stage: "paid", search } });
  const candidates = pagedItems(paid.data).filter((member) => member.role !== "organizer");
  if (chosen) return <HandOverDialog pool={pool} member={chosen} onClose={onClose} />;

  const toRow = (member: Member) => (
    <MenuRow
      key={member.userId}
      icon="person"
      title={nameOf(member.displayName)}
      subtitle={t("handOver.joined", { when: member.joinedAt })}
      onPress={() => setChosen(member)}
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
  const title = t("handOver.action");
  if (effect.obstacle) return <BlockedRow title={title} reason={t(`errors:${effect.obstacle}`)} />;
  return (
    <DialogRow icon="organizer" title={title} subtitle={t("handOver.hint")}>
      {(close) => <SuccessorSheet pool={pool} onClose={close} />}
    </DialogRow>
  );
}
