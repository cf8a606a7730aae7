import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { Card } from "../../../shared/ui/Card";
import { Muted } from "../../../shared/ui/Muted";
import { AskButton } from "./AskButton";
import { questionsToAnswer } from "./position";
import { Question, Statement } from "./Question";
import { StatementButton } from "./StatementButton";

/** Leaves out the questions that wait for the reader, which stand at the top of the screen. */
export function QuestionsCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const nameOf = useMemberName();
  const { can } = claim;
  const { questions = [], statements = [] } = claim.confidential ?? {};
  if (questions.length + statements.length === 0 && !can.ask && !can.answer) return null;

  const waiting = questionsToAnswer(claim);
  return (
    <Card title={t("questions.title")} icon="discussion">
      {questions
        .filter((question) => !waiting.includes(question))
        .map((question) => (
          <Question key={question.id} claim={claim} question={question} />
        ))}
      {statements.map((statement) => (
        <Statement
          key={statement.id}
          by={t("questions.addedBy", { name: nameOf(claim.claimantName) })}
          statement={statement}
        />
      ))}
      <Muted small>
        {t(claim.myRole === "claimant" ? "questions.onlyYou" : "questions.whoReads")}
      </Muted>
      {can.ask && <AskButton claimId={claim.id} />}
      {can.answer && <StatementButton claimId={claim.id} />}
    </Card>
  );
}
