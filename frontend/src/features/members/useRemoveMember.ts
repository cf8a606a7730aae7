import type { Member } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../shared/ui/feedback";
import { useRemoveMemberMutation } from "./api";
import { refundSentences } from "./refundSentences";

export function useRemoveMember({ id, currency }: Pool) {
  const { t } = useTranslation("members");
  const { confirm, toast } = useFeedback();
  const [removeMember] = useRemoveMemberMutation();

  return ({ userId, displayName: name, details }: Member) => {
    const amount = details?.premiumPaid ?? 0;
    const refund = refundSentences(amount, details?.stage === "pending")
      .map((sentence) => t(`removal.${sentence}`, { name, amount, currency }))
      .join(" ");
    confirm({
      title: t("removal.title", { name }),
      message: `${refund}\n\n${t("removal.consequence")}`,
      confirmLabel: t("removal.confirm"),
      destructive: true,
      async onConfirm() {
        await removeMember({ id, userId }).unwrap();
        toast(t("removal.done", { name }));
      },
    });
  };
}
