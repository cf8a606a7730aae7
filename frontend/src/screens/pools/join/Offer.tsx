import type { Invitation } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { Bargain } from "../../../features/invitation/Bargain";
import { PoolOutlook } from "../../../features/outlook/PoolOutlook";
import { useJoinPoolMutation } from "../../../features/pools/api";
import { PoolStatusBadge } from "../../../features/pools/PoolStatusBadge";
import { TermsCard } from "../../../features/terms/TermsCard";
import { toApiError } from "../../../shared/api/apiError";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Muted } from "../../../shared/ui/Muted";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { AboutCard } from "../AboutCard";
import { PeriodCard } from "../PeriodCard";

export function Offer({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation(["pools", "auth"]);
  const navigation = useAppNavigation();
  const [joinPool] = useJoinPoolMutation();
  const { code, poolId, name } = invitation;

  async function join() {
    await joinPool({ code })
      .unwrap()
      .catch((error: unknown) => {
        if (toApiError(error).code !== "already_member") throw error;
      });
    navigation.reset({
      index: 2,
      routes: [
        { name: "MyPools" },
        { name: "Pool", params: { poolId } },
        { name: "AddItem", params: { poolId } },
      ],
    });
  }

  return (
    <>
      <PositionCard
        icon={invitation.category}
        title={t("auth:invitation.invitedTo", { name })}
        detail={t("join.start", { replace: invitation })}
        badge={<PoolStatusBadge status={invitation.status} />}
      />
      <Bargain pool={invitation} />
      <PoolOutlook outlook={invitation.outlook} />
      <ActionButton icon="members" label={t("join.action")} onPress={join} />
      <Muted small centered>
        {t("auth:invitation.noCharge")}
      </Muted>
      <PeriodCard pool={invitation} />
      <AboutCard pool={invitation} />
      <TermsCard terms={invitation.terms} folded />
    </>
  );
}
