import type { Invite } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListInvitesInfiniteQuery } from "../../../features/invites/api";
import { InvitingClosed } from "../../../features/invites/InvitingClosed";
import { useGetPoolQuery } from "../../../features/pools/api";
import { useAppNavigation, type ScreenProps } from "../../../shared/routes/navigation";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Card } from "../../../shared/ui/Card";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { Loading } from "../../../shared/ui/Loading";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { pagedItems } from "../../../shared/ui/pagedItems";
import { PagedList } from "../../../shared/ui/PagedList";
import { QueryScreen } from "../../../shared/ui/QueryScreen";
import { Section } from "../../../shared/ui/Section";
import { InviteRow } from "./InviteRow";
import { NewInviteDialog } from "./NewInviteDialog";
import { SharePanel } from "./SharePanel";
import { useInviteToShare } from "./useInviteToShare";

interface Props {
  pool: Pool;
  invites: Invite[];
  listIsFresh: boolean;
}

function WaysToInvite({ pool, invites, listIsFresh }: Props) {
  const { t } = useTranslation("invites");
  const navigation = useAppNavigation();
  const { invite, creating, create } = useInviteToShare(pool, invites, listIsFresh);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {invite && <SharePanel pool={pool} invite={invite} />}
      {!invite && creating && <Loading />}
      {!invite && !creating && (
        <EmptyState picture="people" title={t("none.title")} message={t("none.message")}>
          <ActionButton icon="add" label={t("create.submit")} onPress={() => create().unwrap()} />
        </EmptyState>
      )}
      {pool.can.manageMembers && (
        <Card>
          <MenuRow
            icon="mail"
            title={t("roster.title")}
            subtitle={t("roster.hint")}
            onPress={() => navigation.navigate("Roster", { poolId: pool.id })}
          />
        </Card>
      )}
      {invites.length > 0 && (
        <Section
          title={t("list.title")}
          action={
            <ActionButton
              kind="text"
              icon="add"
              label={t("create.action")}
              onPress={() => setAsking(true)}
            />
          }
        />
      )}
      {asking && <NewInviteDialog pool={pool} onClose={() => setAsking(false)} />}
    </>
  );
}

export function InviteScreen({ route }: ScreenProps<"Invite">) {
  const { poolId: id } = route.params;
  const { t } = useTranslation("invites");
  const poolQuery = useGetPoolQuery({ id });
  const invites = useListInvitesInfiniteQuery({ id });
  const listed = pagedItems(invites.data);
  const listIsFresh = invites.isSuccess && !invites.isFetching;
  return (
    <QueryScreen query={poolQuery}>
      {(pool) => (
        <PagedList
          query={invites}
          keyOf={(invite) => invite.id}
          renderItem={(invite) => <InviteRow invite={invite} timeZone={pool.timeZone} />}
          header={
            pool.can.invite ? (
              <WaysToInvite pool={pool} invites={listed} listIsFresh={listIsFresh} />
            ) : (
              <>
                <InvitingClosed pool={pool} />
                {listed.length > 0 && <Section title={t("list.title")} />}
              </>
            )
          }
        />
      )}
    </QueryScreen>
  );
}
