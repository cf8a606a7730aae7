import type { ClaimDetail, newVote } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useCastVoteMutation, useDecideClaimMutation } from "../../../features/claims/api";
import { ConfirmDialog } from "../../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../../shared/ui/feedback";

export type Verdict = z.output<typeof newVote>;

export interface VerdictProps {
  claim: ClaimDetail;
  /** A juror's vote, or the organizer's decision. */
  kind: "vote" | "decision";
}

interface Props extends VerdictProps {
  verdict: Verdict;
  onSent: () => void;
  onClose: () => void;
}

function effectOfApproving({ payoutIfApproved, fullPayout }: ClaimDetail) {
  if (payoutIfApproved === fullPayout) return "paysInFull";
  return payoutIfApproved === 0 ? "paysLater" : "paysInPart";
}

export function VerdictDialog({ claim, kind, verdict, onSent, onClose }: Props) {
  const { t } = useTranslation("claims");
  const { celebrate } = useFeedback();
  const [castVote] = useCastVoteMutation();
  const [decideClaim] = useDecideClaimMutation();
  const { id, payoutIfApproved: payout, fullPayout, currency } = claim;
  const { decision, reason } = verdict;
  const effect = decision === "approve" ? effectOfApproving(claim) : "paysNothing";

  async function send() {
    if (kind === "vote") await castVote({ id, body: verdict }).unwrap();
    else await decideClaim({ id, body: { decision, reason } }).unwrap();
    onSent();
    celebrate(t(`${kind}.done`));
  }

  return (
    <ConfirmDialog
      title={t(`${kind}.${decision}.title`)}
      message={t(`${kind}.${effect}`, { payout, fullPayout, currency })}
      confirmLabel={t(`${kind}.${decision}.confirm`)}
      destructive={decision === "deny"}
      onConfirm={send}
      onClose={onClose}
    />
  );
}
