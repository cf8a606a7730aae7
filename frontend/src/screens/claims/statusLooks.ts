import type { ClaimStatus, Decision } from "@rainpot/contract/claims";
import type { Tone } from "../../shared/theme/theme";
import type { IconName } from "../../shared/ui/icons";

export interface Look {
  tone: Tone;
  icon: IconName;
}

export const DECISION_TONES: Record<Decision, Tone> = { approve: "positive", deny: "negative" };

export const STATUS_LOOKS: Record<ClaimStatus, Look> = {
  in_review: { tone: "primary", icon: "jury" },
  escalated: { tone: "primary", icon: "organizer" },
  approved: { tone: "positive", icon: "done" },
  paid: { tone: "positive", icon: "payout" },
  denied: { tone: "negative", icon: "failed" },
  withdrawn: { tone: "neutral", icon: "refund" },
};
