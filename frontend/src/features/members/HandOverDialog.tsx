import type { Member } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../shared/ui/feedback";
import { useHandOverPoolMutation } from "./api";

interface Props {
  pool: Pool;
  member: Member;
  onClose: () => void;
}

export function HandOverDialog({ pool: { id, currency, fundBalance }, member, onClose }: Props) {
  const { t } = useTranslation("members", { keyPrefix: "handOver" });
  const { toast } = useFeedback();
  const [handOverPool] = useHandOverPoolMutation();
  const { userId, displayName: name } = member;

  async function handOver() {
    await handOverPool({ id, body: { userId } }).unwrap();
    toast(t("done", { name }));
  }

  return (
    <ConfirmDialog
      title={t("title", { name })}
      message={t("consequence", { name, fundBalance, currency })}
      confirmLabel={t("confirm")}
      onConfirm={handOver}
      onClose={onClose}
    />
  );
}
