import type { Invite } from "@rainpot/contract/invites";
import { formatInviteCode } from "@rainpot/rules/invites";
import { useTranslation } from "react-i18next";
import { useInviteSharing } from "../../../features/invites/useInviteSharing";
import { useRevokeInvite } from "../../../features/invites/useRevokeInvite";
import { useUserId } from "../../../shared/api/session";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Inline } from "../../../shared/ui/Inline";
import { Row } from "../../../shared/ui/Row";
import { StatusBadge } from "../../../shared/ui/StatusBadge";

export function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation(["invites", "members"]);
  const { copyLink } = useInviteSharing(invite);
  const revoke = useRevokeInvite(invite.poolId);
  const isOwn = useUserId() === invite.createdBy;
  const { uses, usesLeft, expiresAt, state } = invite;
  const code = formatInviteCode(invite.code);
  const facts = [
    t("list.uses", { used: uses - usesLeft, uses }),
    t("list.until", { expiresAt }),
    ...(isOwn ? [] : [t("list.by", { name: invite.createdByName ?? t("members:former") })]),
  ];
  return (
    <Row
      title={code}
      subtitle={facts.join(" · ")}
      trailing={
        <StatusBadge label={t(`state.${state}`)} tone={state === "open" ? "positive" : "neutral"} />
      }
    >
      {state === "open" && (
        <Inline wrap>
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
        </Inline>
      )}
    </Row>
  );
}
