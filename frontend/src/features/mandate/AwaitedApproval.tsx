import type { Mandate } from "@rainpot/contract/payments";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Linking } from "react-native";
import { useOnline } from "../../shared/api/connection";
import { Button } from "../../shared/ui/Button";
import { useCheckPaymentsMutation } from "./api";

const CHECK_EVERY_MS = 4000;

/** Keeps asking the provider for as long as it is on screen. */
export function AwaitedApproval({ approvalUrl }: Pick<Mandate, "approvalUrl">) {
  const { t } = useTranslation("mandate");
  const [checkPayments] = useCheckPaymentsMutation();
  const online = useOnline();

  useEffect(() => {
    function check() {
      if (online && AppState.currentState === "active") void checkPayments();
    }
    check();
    const checks = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(checks);
  }, [checkPayments, online]);

  if (!approvalUrl) return null;
  return <Button label={t("approve")} onPress={() => void Linking.openURL(approvalUrl)} />;
}
