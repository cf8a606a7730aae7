import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { ConfirmDialog } from "../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../shared/ui/feedback";
import { awaitsLastPeriod } from "../pools/renewalStart";
import { useLeavePoolMutation } from "./api";
import { refundSentences } from "./refundSentences";

export function LeaveDialog({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation("members", { keyPrefix: "leaving" });
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const [leavePool] = useLeavePoolMutation();
  const { id, name, currency } = pool;
  const period = awaitsLastPeriod(pool) ? "next" : "current";
  const { premiumPaid: amount, chargePending } = pool.membership;
  const refund = refundSentences(amount, chargePending)
    .map((sentence) => t(sentence, { amount, currency }))
    .join(" ");

  async function leave() {
    await leavePool({ id }).unwrap();
    navigation.reset({ routes: [{ name: "MyPools" }] });
    toast(t(`${period}.done`, { pool: name }));
  }

  return (
    <ConfirmDialog
      title={t(`${period}.title`, { pool: name })}
      message={`${refund}\n\n${t(`${period}.consequence`)}`}
      confirmLabel={t(`${period}.confirm`)}
      destructive
      onConfirm={leave}
      onClose={onClose}
    />
  );
}
