import type { ClaimDetail } from "@rainpot/contract/claims";
import { EXTENSION_HOURS } from "@rainpot/rules/claims";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { Progress } from "../../../shared/ui/Progress";
import { Stack } from "../../../shared/ui/Stack";
import { ClaimBadges } from "../ClaimBadges";
import { STATUS_LOOKS } from "../statusLooks";
import { AppealOffer } from "./AppealOffer";
import { detailOf, headlineOf, questionsToAnswer, taskOf, toneOf } from "./position";
import { Question } from "./Question";

export function ClaimPosition({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const { payout, currency, voteCount, jurorCount, appealId, appealOf, appealDeadline } = claim;
  const when = claim.decidedAt ?? claim.decisionDeadline ?? claim.voteDeadline;
  const task = taskOf(claim);
  const tally = claim.status === "in_review" ? "jury.progress" : "jury.turnout";
  return (
    <PositionCard
      icon={STATUS_LOOKS[claim.status].icon}
      tone={toneOf(claim)}
      badge={<ClaimBadges claim={claim} />}
      title={t(`headline.${headlineOf(claim)}`, { payout, currency })}
      detail={t(`detail.${detailOf(claim)}`, { when, hours: EXTENSION_HOURS })}
    >
      {(task === "vote" || task === "decide") && (
        <Text variant="bodyMedium">{t(`briefing.${task}`, { pool: claim.poolName })}</Text>
      )}
      {questionsToAnswer(claim).map((question) => (
        <Question key={question.id} claim={claim} question={question} />
      ))}
      {jurorCount > 0 && (
        <Stack aria-live="polite">
          <Progress
            value={voteCount}
            max={jurorCount}
            label={t(tally, { voteCount, jurorCount })}
          />
        </Stack>
      )}
      {appealDeadline !== null && <AppealOffer claimId={claim.id} deadline={appealDeadline} />}
      {appealId !== null && (
        <MenuRow
          icon="appeal"
          title={t("appeal.open")}
          onPress={() => navigation.push("Claim", { claimId: appealId })}
        />
      )}
      {appealOf !== null && (
        <MenuRow
          icon="claim"
          title={t("appeal.openFirst")}
          onPress={() => navigation.push("Claim", { claimId: appealOf })}
        />
      )}
    </PositionCard>
  );
}
