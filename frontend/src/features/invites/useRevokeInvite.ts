import { useTranslation } from "react-i18next";
import { useFeedback } from "../../shared/ui/feedback";
import { useRevokeInviteMutation } from "./api";

export function useRevokeInvite(poolId: string) {
  const { t } = useTranslation("invites");
  const { confirm, toast } = useFeedback();
  const [revokeInvite] = useRevokeInviteMutation();

  return (inviteId: string, consequence: string) =>
    confirm({
      title: t("revoke.title"),
      message: consequence,
      confirmLabel: t("revoke.confirm"),
      destructive: true,
      async onConfirm() {
        await revokeInvite({ id: poolId, inviteId }).unwrap();
        toast(t("revoke.done"));
      },
    });
}
