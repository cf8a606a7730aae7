import type { Invitee } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useRevokeInvite } from "../../../features/invites/useRevokeInvite";
import { IconButton } from "../../../shared/ui/IconButton";
import { Row } from "../../../shared/ui/Row";

export function InviteeRow({ pool, invitee }: { pool: Pool; invitee: Invitee }) {
  const { t } = useTranslation("members");
  const revoke = useRevokeInvite(pool.id);
  const { inviteId, email, invitedAt } = invitee;
  return (
    <Row
      title={email}
      subtitle={t("invitee.invitedOn", { when: invitedAt, timeZone: pool.timeZone })}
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
