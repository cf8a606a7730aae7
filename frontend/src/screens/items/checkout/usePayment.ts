import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePayMutation } from "../../../features/items/api";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { useFeedback } from "../../../shared/ui/feedback";
import type { Stage } from "./stage";

/** Pays, and returns to the pool once the money has arrived, be that at once or after a wait. */
export function usePayment(poolId: string, stage: Stage | undefined) {
  const { t } = useTranslation("items");
  const { celebrate, toast } = useFeedback();
  const navigation = useAppNavigation();
  const [pay, payment] = usePayMutation();

  const [lastOpenStage, setLastOpenStage] = useState<Stage>();
  if (stage !== "settled" && stage !== lastOpenStage) setLastOpenStage(stage);
  const arrived =
    payment.data?.premiumDue === 0 || (stage === "settled" && lastOpenStage === "pending");

  const finish = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    celebrate(t("checkout.paid"));
    navigation.popTo("Pool", { poolId });
  });
  useEffect(() => {
    if (arrived) finish();
  }, [arrived]);

  return async (amount: number) => {
    const { paymentStatus } = await pay({ id: poolId, body: { amount } }).unwrap();
    if (stage === "failed" && paymentStatus === "failed") toast(t("checkout.failedAgain"));
  };
}
