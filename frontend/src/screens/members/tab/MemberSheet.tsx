import type { Member } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HandOverDialog } from "../../../features/members/HandOverDialog";
import { RemovalDialog } from "../../../features/members/RemovalDialog";
import { useFormat } from "../../../shared/i18n/useFormat";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { Facts } from "../../../shared/ui/Facts";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { Sheet } from "../../../shared/ui/Sheet";
import { inviteUsed } from "./inviteUsed";
import { StageBadge } from "./StageBadge";

interface Props {
  pool: Pool;
  member: Member;
  onClose: () => void;
}

function MemberFacts({
  member: { details, joinedAt },
  pool: { currency, timeZone },
}: Omit<Props, "onClose">) {
  const { t } = useTranslation("members");
  const { day, money } = useFormat();
  const nameOf = useMemberName();
  if (!details) return null;
  return (
    <>
      <StageBadge stage={details.stage} />
      <Facts
        facts={[
          { label: t("details.declaredTotal"), value: money(details.declaredTotal, currency) },
          { label: t("details.premiumPaid"), value: money(details.premiumPaid, currency) },
          { label: t("details.joined"), value: day(joinedAt, timeZone) },
          { label: t("details.invite"), value: inviteUsed(details, t) },
          details.invite && {
            label: t("details.invitedBy"),
            value: nameOf(details.invite.createdByName),
          },
          {
            label: t("details.email"),
            value: t(details.emailVerified ? "details.verified" : "details.unverified"),
          },
        ]}
      />
    </>
  );
}

export function MemberSheet({ pool, member, onClose }: Props) {
  const { t } = useTranslation("members");
  const nameOf = useMemberName();
  const [act, setAct] = useState<"handOver" | "removal">();
  const isOther = member.role !== "organizer";

  if (act === "handOver") return <HandOverDialog pool={pool} member={member} onClose={onClose} />;
  if (act === "removal") return <RemovalDialog pool={pool} member={member} onClose={onClose} />;
  return (
    <Sheet title={nameOf(member.displayName)} onClose={onClose}>
      <MemberFacts member={member} pool={pool} />
      {isOther && pool.can.handOver && member.paymentStatus === "paid" && (
        <MenuRow icon="organizer" title={t("handOver.action")} onPress={() => setAct("handOver")} />
      )}
      {isOther && pool.can.manageMembers && (
        <MenuRow
          icon="removeMember"
          tone="negative"
          title={t("removal.action")}
          onPress={() => setAct("removal")}
        />
      )}
    </Sheet>
  );
}
