import type { Invite } from "@rainpot/contract/invites";
import { formatInviteCode } from "@rainpot/rules/invites";
import { useTranslation } from "react-i18next";
import { useInviteSharing } from "../../../features/invites/useInviteSharing";
import { useRevokeInvite } from "../../../features/invites/useRevokeInvite";
import { useUserId } from "../../../shared/api/session";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { Row } from "../../../shared/ui/Row";
import { StatusBadge } from "../../../shared/ui/StatusBadge";

export function InviteRow({ invite, timeZone }: { invite: Invite; timeZone: string }) {
  const { t } = useTranslation("invites");
  const nameOf = useMemberName();
  const { copyLink } = useInviteSharing(invite);
  const revoke = useRevokeInvite(invite.poolId);
  const isOwn = useUserId() === invite.createdBy;
  const { uses, usesLeft, expiresAt, state } = invite;
  const code = formatInviteCode(invite.code);
  const facts = [
    t("list.uses", { used: uses - usesLeft, uses }),
    (state === "open" || state === "expired") && t("list.until", { expiresAt, timeZone }),
    !isOwn && t("list.by", { name: nameOf(invite.createdByName) }),
  ];
  return (
    <Row
      title={code}
      subtitle={facts.filter(Boolean).join(" · ")}
      trailing={
        <StatusBadge label={t(`state.${state}`)} tone={state === "open" ? "positive" : "neutral"} />
      }
    >
      {state === "open" && (
        <ButtonRow>
          <ActionButton
            kind="outlined"
            label={t("share.copyLink")}
            onPress={copyLink}
            worksOffline
          />
          <ActionButton
            kind="outlined"
            label={t("revoke.action")}
            onPress={() => revoke(invite.id, t("revoke.consequence", { code }))}
          />
        </ButtonRow>
      )}
    </Row>
  );
}
