import type { Member } from "@rainpot/contract/members";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { Avatar } from "../../../shared/ui/Avatar";
import { Inline } from "../../../shared/ui/Inline";
import { Row } from "../../../shared/ui/Row";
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
  const nameOf = useMemberName();
  const { details } = member;
  const role = t(`role.${member.role}`);
  const name = nameOf(member.displayName);
  const person = {
    leading: <Avatar name={member.displayName} />,
    title: isReader ? t("you", { name }) : name,
  };

  if (!details) {
    const refunded = member.paymentStatus === "refunded";
    return (
      <Row {...person} subtitle={role} trailing={refunded && <StageBadge stage="refunded" />} />
    );
  }
  const facts = [
    role,
    details.invite && inviteUsed(details, t),
    !details.emailVerified && t("details.emailUnverified"),
  ];
  return (
    <Row
      {...person}
      subtitle={facts.filter(Boolean).join(" · ")}
      onPress={() => onOpen(member.userId)}
    >
      <Inline spread>
        <StageBadge stage={details.stage} />
        {details.declaredTotal > 0 && (
          <Text variant="titleSmall">
            {t("details.declared", { amount: details.declaredTotal, currency })}
          </Text>
        )}
      </Inline>
    </Row>
  );
});
