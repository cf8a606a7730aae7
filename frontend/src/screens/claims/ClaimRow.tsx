import type { Claim } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { Thumbnail } from "../../features/photos/Thumbnail";
import { useAppNavigation } from "../../shared/routes/navigation";
import { MoneyText } from "../../shared/ui/MoneyText";
import { Muted } from "../../shared/ui/Muted";
import { Row } from "../../shared/ui/Row";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { ClaimBadges } from "./ClaimBadges";

/** `source` says where the claim comes from: its claimant in a pool's list, its pool in a juror's. */
export function ClaimRow({ claim, source }: { claim: Claim; source: string }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  const { vote, decide } = claim.can;
  const deadline = decide ? claim.decisionDeadline : claim.voteDeadline;
  return (
    <Row
      leading={<Thumbnail url={claim.photoUrls[0]} />}
      title={claim.itemName || t("removedItem")}
      subtitle={`${t(`type.${claim.type}`)} · ${source}`}
      trailing={
        <MoneyText
          amount={claim.payout ?? claim.amountRequested}
          currency={claim.currency}
          caption={t(claim.payout === null ? "money.requested" : "money.payout")}
        />
      }
      highlighted={vote || decide}
      onPress={() => navigation.navigate("Claim", { claimId: claim.id })}
    >
      {vote || decide ? (
        <StatusBadge
          tone="accent"
          icon="clock"
          label={t(vote ? "jury.voteBy" : "jury.decideBy", { deadline })}
        />
      ) : (
        <>
          <ClaimBadges claim={claim} />
          {claim.status === "in_review" && <Muted small>{t("jury.endsAt", { deadline })}</Muted>}
        </>
      )}
    </Row>
  );
}
