import type { Invitee } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { useRevokeInvite } from "../../../features/invites/useRevokeInvite";
import { IconButton } from "../../../shared/ui/IconButton";
import { Row } from "../../../shared/ui/Row";

export function InviteeRow({ poolId, invitee }: { poolId: string; invitee: Invitee }) {
  const { t } = useTranslation("members");
  const revoke = useRevokeInvite(poolId);
  const { inviteId, email, invitedAt } = invitee;
  return (
    <Row
      title={email}
      subtitle={t("invitee.invitedOn", { when: invitedAt })}
      trailing={
        <IconButton
          icon="cancel"
          label={t("invitee.revoke", { email })}
          onPress={() => revoke(inviteId, t("invitee.consequence", { email }))}
        />
      }
    />
  );
}
