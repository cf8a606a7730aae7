import type { CaseStatement, ClaimDetail, JuryQuestion } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { PhotoStrip } from "../../../features/photos/PhotoStrip";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { Stack } from "../../../shared/ui/Stack";
import { StatusBadge } from "../../../shared/ui/StatusBadge";
import { Quote } from "./Quote";
import { StatementButton } from "./StatementButton";

export function Statement({ by, statement }: { by: string; statement: CaseStatement }) {
  return (
    <Quote by={by} at={statement.createdAt} text={statement.body}>
      <PhotoStrip label={by} urls={statement.photoUrls} />
    </Quote>
  );
}

export function Question({ claim, question }: { claim: ClaimDetail; question: JuryQuestion }) {
  const { t } = useTranslation("claims");
  const nameOf = useMemberName();
  const { body, createdAt, answer } = question;
  const canAnswer = !answer && claim.can.answer;
  return (
    <Stack>
      <Quote by={t("questions.theJury")} at={createdAt} text={body} tone="primary">
        {!answer && !canAnswer && <StatusBadge icon="pending" label={t("questions.unanswered")} />}
      </Quote>
      {answer && <Statement by={nameOf(claim.claimantName)} statement={answer} />}
      {canAnswer && <StatementButton claimId={claim.id} question={question} />}
    </Stack>
  );
}
