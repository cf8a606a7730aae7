import { isUndecided } from "@rainpot/rules/claims";
import { useTranslation } from "react-i18next";
import { NeedsYouCard } from "../../../features/activity/NeedsYouCard";
import { useGetClaimQuery } from "../../../features/claims/api";
import { TermsCard } from "../../../features/terms/TermsCard";
import type { ScreenProps } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { useTopOnChange } from "../../../shared/ui/useTopOnChange";
import { CaseCard } from "./CaseCard";
import { ClaimPosition } from "./ClaimPosition";
import { LockedVote } from "./LockedVote";
import { ObservationsCard } from "./ObservationsCard";
import { PayoutFigures } from "./PayoutFigures";
import { QuestionsCard } from "./QuestionsCard";
import { ReasonsCard } from "./ReasonsCard";
import { WithdrawButton } from "./steppingBack";
import { TimelineCard } from "./TimelineCard";
import { VerdictCard } from "./VerdictCard";

export function ClaimScreen({ route, navigation }: ScreenProps<"Claim">) {
  const { claimId } = route.params;
  const { t } = useTranslation("claims");
  const query = useGetClaimQuery({ id: claimId });
  const { vote, decide, withdraw } = query.data?.can ?? {};
  const page = useTopOnChange([vote, decide, withdraw].join());
  return (
    <QueryPage key={claimId} ref={page} query={query}>
      {(claim) => (
        <>
          <ClaimPosition claim={claim} />
          {claim.myRole === "claimant" && claim.status === "approved" && (
            <NeedsYouCard only={{ poolId: claim.poolId, kinds: ["retry_transfer"] }} />
          )}
          {claim.myVote && <LockedVote vote={claim.myVote} />}
          {!claim.can.decide && <ReasonsCard claim={claim} />}
          {claim.payout !== null && <PayoutFigures claim={claim} />}
          <CaseCard claim={claim} />
          {claim.payout === null && <PayoutFigures claim={claim} />}
          {isUndecided(claim.status) && <ObservationsCard claim={claim} />}
          <QuestionsCard claim={claim} />
          <TermsCard terms={claim.terms} folded={!claim.can.vote && !claim.can.decide} />
          {claim.can.vote && <VerdictCard claim={claim} kind="vote" />}
          {claim.can.decide && <ReasonsCard claim={claim} />}
          {claim.can.decide && <VerdictCard claim={claim} kind="decision" />}
          <TimelineCard entries={claim.timeline} />
          <Card>
            <MenuRow
              icon="pools"
              title={claim.poolName}
              subtitle={t("openPool")}
              onPress={() => navigation.popTo("Pool", { poolId: claim.poolId })}
            />
          </Card>
          {claim.can.withdraw && <WithdrawButton claim={claim} />}
        </>
      )}
    </QueryPage>
  );
}
