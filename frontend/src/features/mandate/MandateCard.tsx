import type { Mandate } from "@rainpot/contract/payments";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Card } from "../../shared/ui/Card";
import { Muted } from "../../shared/ui/Muted";
import { QueryView } from "../../shared/ui/QueryView";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { useGetServerInfoQuery } from "../account/api";
import { useCreateMandateMutation, useGetMandateQuery } from "./api";
import { AwaitedApproval } from "./AwaitedApproval";

const TONES = {
  none: "neutral",
  pending: "accent",
  active: "positive",
  failed: "negative",
} as const;

function MandateStanding({ mandateStatus: status, approvalUrl, earlierMandateInUse }: Mandate) {
  const { t } = useTranslation("mandate");
  const [createMandate] = useCreateMandateMutation();
  return (
    <>
      <StatusBadge label={t(`status.${status}`)} tone={TONES[status]} />
      <Muted>{t(`explanation.${status}`)}</Muted>
      {earlierMandateInUse && <Muted>{t("earlierInUse")}</Muted>}
      {status === "pending" ? (
        <AwaitedApproval approvalUrl={approvalUrl} />
      ) : (
        <ActionButton
          kind={status === "failed" ? "primary" : "secondary"}
          label={t(`action.${status}`)}
          onPress={() => createMandate().unwrap()}
        />
      )}
    </>
  );
}

export function MandateCard() {
  const { t } = useTranslation("mandate");
  const query = useGetMandateQuery();
  const server = useGetServerInfoQuery().data;
  return (
    <Card icon="bank" title={t("title")}>
      {server?.paymentsEnabled === false ? (
        <Muted>{t("unavailable")}</Muted>
      ) : (
        <QueryView query={query}>{(mandate) => <MandateStanding {...mandate} />}</QueryView>
      )}
    </Card>
  );
}
