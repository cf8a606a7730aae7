import type { Pool } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetPoolProgressQuery } from "../../../features/members/api";
import { useSearch } from "../../../features/members/useSearch";
import { useGetPoolQuery } from "../../../features/pools/api";
import type { PoolTabProps } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { KeyboardArea } from "../../../shared/ui/KeyboardArea";
import { pagedItems } from "../../../shared/ui/pagedItems";
import { PagedList } from "../../../shared/ui/PagedList";
import { QueryScreen } from "../../../shared/ui/QueryScreen";
import { QueryView } from "../../../shared/ui/QueryView";
import { SearchBox } from "../../../shared/ui/SearchBox";
import { FillingCard } from "./FillingCard";
import type { Filter } from "./headcount";
import { HeadcountCard } from "./HeadcountCard";
import { InviteeRow } from "./InviteeRow";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { StageChips } from "./StageChips";
import { isMember, usePeople, type Person } from "./usePeople";

function NobodyFound({ searched, onReset }: { searched: boolean; onReset: () => void }) {
  const { t } = useTranslation("members");
  return (
    <EmptyState
      picture="people"
      title={t("nobody.title")}
      message={t(searched ? "nobody.searched" : "nobody.filtered")}
    >
      <Button kind="secondary" label={t("nobody.reset")} onPress={onReset} />
    </EmptyState>
  );
}

function MemberList({ pool }: { pool: Pool }) {
  const { t } = useTranslation("members");
  const { typed, setTyped, search } = useSearch();
  const [filter, setFilter] = useState<Filter>("all");
  const [openedId, setOpenedId] = useState<string>();
  const isOrganizer = pool.membership.role === "organizer";
  const { data: progress } = useGetPoolProgressQuery({ id: pool.id }, { skip: !isOrganizer });
  const { rows, answer } = usePeople(pool.id, filter, search);
  const opened = pagedItems(rows.data)
    .filter(isMember)
    .find((member) => member.userId === openedId);

  function showAll() {
    setTyped("");
    setFilter("all");
  }

  const header = (
    <>
      {progress && <HeadcountCard pool={pool} progress={progress} />}
      {!isOrganizer && pool.status === "forming" && <FillingCard pool={pool} />}
      <SearchBox
        label={t(filter === "invited" ? "search.address" : "search.name")}
        value={typed}
        onChange={setTyped}
      />
      {progress && <StageChips progress={progress} value={filter} onChange={setFilter} />}
    </>
  );

  const renderPerson = (person: Person) =>
    isMember(person) ? (
      <MemberRow
        member={person}
        isReader={person.userId === pool.membership.userId}
        currency={pool.currency}
        onOpen={setOpenedId}
      />
    ) : (
      <InviteeRow pool={pool} invitee={person} />
    );

  return (
    <KeyboardArea>
      <PagedList
        query={rows}
        keyOf={(person) => (isMember(person) ? person.userId : person.inviteId)}
        renderItem={renderPerson}
        header={header}
        empty={
          <QueryView query={answer}>
            {() => <NobodyFound searched={search !== ""} onReset={showAll} />}
          </QueryView>
        }
      />
      {opened && <MemberSheet pool={pool} member={opened} onClose={() => setOpenedId(undefined)} />}
    </KeyboardArea>
  );
}

export function MembersTab({ route }: PoolTabProps) {
  return (
    <QueryScreen query={useGetPoolQuery({ id: route.params.poolId })}>
      {(pool) => <MemberList key={pool.membership.role} pool={pool} />}
    </QueryScreen>
  );
}
