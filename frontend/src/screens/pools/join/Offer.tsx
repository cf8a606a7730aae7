import type { Invitation } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { Bargain } from "../../../features/invitation/Bargain";
import { PoolOutlook } from "../../../features/outlook/PoolOutlook";
import { PoolStatusBadge } from "../../../features/pools/PoolStatusBadge";
import { TermsCard } from "../../../features/terms/TermsCard";
import { Muted } from "../../../shared/ui/Muted";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { AboutCard } from "../AboutCard";
import { PeriodCard } from "../PeriodCard";

export function Offer({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation(["pools", "auth"]);
  return (
    <>
      <PositionCard
        icon={invitation.category}
        title={t("auth:invitation.invitedTo", { name: invitation.name })}
        detail={t("join.start", { replace: invitation })}
        badge={<PoolStatusBadge status={invitation.status} />}
      />
      <Bargain pool={invitation} />
      <Muted small centered>
        {t("auth:invitation.noCharge")}
      </Muted>
      <PoolOutlook outlook={invitation.outlook} />
      <PeriodCard pool={invitation} />
      <AboutCard pool={invitation} />
      <TermsCard terms={invitation.terms} folded />
    </>
  );
}
