import type { CaseStatement, ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { PhotoStrip } from "../../../features/photos/PhotoStrip";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { Stack } from "../../../shared/ui/Stack";
import { StatusBadge } from "../../../shared/ui/StatusBadge";
import { AskButton } from "./AskButton";
import { Quote } from "./Quote";
import { StatementButton } from "./StatementButton";

function Statement({ by, statement }: { by: string; statement: CaseStatement }) {
  return (
    <Quote by={by} at={statement.createdAt} text={statement.body}>
      <PhotoStrip label={by} urls={statement.photoUrls} />
    </Quote>
  );
}

export function QuestionsCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { can } = claim;
  const { questions = [], statements = [] } = claim.confidential ?? {};
  if (questions.length + statements.length === 0 && !can.ask && !can.answer) return null;

  const claimant = claim.claimantName ?? t("formerMember");
  return (
    <Card title={t("questions.title")} icon="discussion">
      {questions.map(({ id, body, createdAt, answer }) => (
        <Stack key={id}>
          <Quote by={t("questions.theJury")} at={createdAt} text={body} tone="primary">
            {!answer && <StatusBadge icon="pending" label={t("questions.unanswered")} />}
          </Quote>
          {answer && <Statement by={claimant} statement={answer} />}
          {!answer && can.answer && <StatementButton claimId={claim.id} question={{ id, body }} />}
        </Stack>
      ))}
      {statements.map((statement) => (
        <Statement
          key={statement.id}
          by={t("questions.addedBy", { name: claimant })}
          statement={statement}
        />
      ))}
      <Muted small>{t("questions.whoReads")}</Muted>
      {can.ask && <AskButton claimId={claim.id} />}
      {can.answer && <StatementButton claimId={claim.id} />}
    </Card>
  );
}
