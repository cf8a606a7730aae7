import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { useDecideClaimMutation } from "../../../features/claims/api";
import { Card } from "../../../shared/ui/Card";
import { VerdictForm } from "./VerdictForm";

export function DecisionCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const [decideClaim] = useDecideClaimMutation();
  return (
    <Card title={t("decision.title")} icon="organizer">
      <VerdictForm
        claim={claim}
        kind="decision"
        onVerdict={({ decision, reason }) =>
          decideClaim({ id: claim.id, body: { decision, reason } }).unwrap()
        }
      />
    </Card>
  );
}
