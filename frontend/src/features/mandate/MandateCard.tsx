import type { Mandate } from "@rainpot/contract/payments";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Linking } from "react-native";
import { useOnline } from "../../shared/api/connection";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Button } from "../../shared/ui/Button";
import { Card } from "../../shared/ui/Card";
import { Muted } from "../../shared/ui/Muted";
import { QueryView } from "../../shared/ui/QueryView";
import { StatusBadge } from "../../shared/ui/StatusBadge";
import { useGetServerInfoQuery } from "../account/api";
import { useCheckPaymentsMutation, useCreateMandateMutation, useGetMandateQuery } from "./api";

const CHECK_EVERY_MS = 4000;

const TONES = {
  none: "neutral",
  pending: "accent",
  active: "positive",
  failed: "negative",
} as const;

/** Keeps asking the provider for as long as it is on screen. */
function AwaitedApproval({ approvalUrl }: Pick<Mandate, "approvalUrl">) {
  const { t } = useTranslation("mandate");
  const [checkPayments] = useCheckPaymentsMutation();
  const online = useOnline();

  useEffect(() => {
    const checks = setInterval(() => {
      if (online && AppState.currentState === "active") void checkPayments();
    }, CHECK_EVERY_MS);
    return () => clearInterval(checks);
  }, [checkPayments, online]);

  if (!approvalUrl) return null;
  return <Button label={t("approve")} onPress={() => void Linking.openURL(approvalUrl)} />;
}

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
