import { JURY_SIZE, VOTING_HOURS } from "@rainpot/rules/claims";
import { useTranslation } from "react-i18next";
import { useListJuryDutiesInfiniteQuery } from "../../features/claims/api";
import { EmptyState } from "../../shared/ui/EmptyState";
import { HomeButton } from "../../shared/ui/HomeButton";
import { PagedList } from "../../shared/ui/PagedList";
import { ClaimRow } from "./ClaimRow";

export function JuryDutyScreen() {
  const { t } = useTranslation("claims");
  const duties = useListJuryDutiesInfiniteQuery();
  return (
    <PagedList
      query={duties}
      keyOf={(claim) => claim.id}
      renderItem={(claim) => <ClaimRow claim={claim} source={claim.poolName} />}
      empty={
        <EmptyState
          picture="jury"
          title={t("jury.emptyTitle")}
          message={t("jury.emptyMessage", { jurors: JURY_SIZE, hours: VOTING_HOURS })}
        >
          <HomeButton />
        </EmptyState>
      }
    />
  );
}
