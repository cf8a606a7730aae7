import type { Member } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../shared/ui/feedback";
import { useRemoveMemberMutation } from "./api";
import { refundSentences } from "./refundSentences";

interface Props {
  pool: Pool;
  member: Member;
  onClose: () => void;
}

export function RemovalDialog({ pool: { id, currency }, member, onClose }: Props) {
  const { t } = useTranslation("members", { keyPrefix: "removal" });
  const { toast } = useFeedback();
  const [removeMember] = useRemoveMemberMutation();
  const { userId, displayName: name, details } = member;
  const amount = details?.premiumPaid ?? 0;
  const refund = refundSentences(amount, details?.stage === "pending")
    .map((sentence) => t(sentence, { name, amount, currency }))
    .join(" ");

  async function remove() {
    await removeMember({ id, userId }).unwrap();
    toast(t("done", { name }));
  }

  return (
    <ConfirmDialog
      title={t("title", { name })}
      message={`${refund}\n\n${t("consequence")}`}
      confirmLabel={t("confirm")}
      destructive
      onConfirm={remove}
      onClose={onClose}
    />
  );
}
