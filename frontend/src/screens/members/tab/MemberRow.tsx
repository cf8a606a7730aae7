import type { Member } from "@rainpot/contract/members";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../shared/ui/Avatar";
import { Inline } from "../../../shared/ui/Inline";
import { MoneyText } from "../../../shared/ui/MoneyText";
import { Row } from "../../../shared/ui/Row";
import { StatusBadge } from "../../../shared/ui/StatusBadge";
import { inviteUsed } from "./inviteUsed";
import { StageBadge } from "./StageBadge";

interface Props {
  member: Member;
  isReader: boolean;
  currency: string;
  onOpen: (userId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, isReader, currency, onOpen }: Props) {
  const { t } = useTranslation("members");
  const { details, role } = member;
  const name = member.displayName ?? t("former");
  const person = {
    leading: <Avatar name={member.displayName} />,
    title: isReader ? t("you", { name }) : name,
    subtitle: t(`role.${role}`),
  };

  if (!details) {
    const refunded = member.paymentStatus === "refunded";
    return <Row {...person} trailing={refunded && <StageBadge stage="refunded" />} />;
  }
  return (
    <Row
      {...person}
      trailing={
        <MoneyText
          amount={details.declaredTotal}
          currency={currency}
          caption={t("details.declared")}
        />
      }
      onPress={() => onOpen(member.userId)}
    >
      <Inline wrap>
        <StageBadge stage={details.stage} />
        {details.invite && <StatusBadge label={inviteUsed(details, t)} />}
        {!details.emailVerified && <StatusBadge label={t("details.unverifiedBadge")} />}
      </Inline>
    </Row>
  );
});
