import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { useFeedback } from "../../shared/ui/feedback";
import { useLeavePoolMutation } from "./api";
import { refundSentences } from "./refundSentences";

/** Asks first, naming the refund, and ends on My Pools. */
export function useLeavePool() {
  const { t } = useTranslation("members");
  const { confirm, toast } = useFeedback();
  const navigation = useAppNavigation();
  const [leavePool] = useLeavePoolMutation();

  return ({ id, name, currency, membership: { premiumPaid, chargePending } }: Pool) => {
    const refund = refundSentences(premiumPaid, chargePending)
      .map((sentence) => t(`leaving.${sentence}`, { amount: premiumPaid, currency }))
      .join(" ");
    confirm({
      title: t("leaving.title", { pool: name }),
      message: `${refund}\n\n${t("leaving.consequence")}`,
      confirmLabel: t("leaving.confirm"),
      destructive: true,
      async onConfirm() {
        await leavePool({ id }).unwrap();
        navigation.reset({ routes: [{ name: "MyPools" }] });
        toast(t("leaving.done", { pool: name }));
      },
    });
  };
}
