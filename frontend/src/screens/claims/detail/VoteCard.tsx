import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useCastVoteMutation } from "../../../features/claims/api";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { StandAsideButton } from "./StandAsideButton";
import { VerdictForm } from "./VerdictForm";

export function VoteCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const [castVote] = useCastVoteMutation();
  return (
    <Card title={t("vote.title")} icon="jury">
      <Muted>{t("vote.guidance")}</Muted>
      <VerdictForm
        claim={claim}
        kind="vote"
        onVerdict={(body) => castVote({ id: claim.id, body }).unwrap()}
      />
      <StandAsideButton claimId={claim.id} />
    </Card>
  );
}
