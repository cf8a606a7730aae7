import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetServerInfoQuery } from "../../../features/account/api";
import { awaitsRenewal } from "../../../features/items/itemState";
import { LeaveDialog } from "../../../features/members/LeaveDialog";
import { TermsCard } from "../../../features/terms/TermsCard";
import { useFormat } from "../../../shared/i18n/useFormat";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Button } from "../../../shared/ui/Button";
import { Figures } from "../../../shared/ui/Figures";
import { Muted } from "../../../shared/ui/Muted";
import { Notice } from "../../../shared/ui/Notice";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { useCoverFacts } from "../useCoverFacts";
import { Basket, type StageProps } from "./Basket";
import { hasMandate } from "./stage";

function Total({ pool, checkout, onPay }: StageProps) {
  const { t } = useTranslation("items");
  const { money } = useFormat();
  const coverFacts = useCoverFacts(pool);
  const notSetUp = useGetServerInfoQuery().data?.paymentsEnabled === false;
  const { amountDue, amountPending, currency, cover } = checkout;
  return (
    <Figures
      headline={{ label: t("checkout.total"), value: money(amountDue, currency) }}
      figures={cover ? coverFacts(cover) : []}
    >
      {amountPending > 0 && (
        <Notice icon="pending" message={t("checkout.alsoPending", { amountPending, currency })} />
      )}
      {notSetUp ? (
        <Notice tone="accent" message={t("checkout.notSetUp")} />
      ) : (
        <Muted>{t(hasMandate(checkout) ? "checkout.knownMandate" : "checkout.newMandate")}</Muted>
      )}
      <ActionButton
        icon="card"
        label={t("checkout.pay", { amountDue, currency })}
        disabled={notSetUp}
        onPress={onPay}
      />
      <Muted small centered>
        {t("checkout.acceptance")}
      </Muted>
    </Figures>
  );
}

export function PaymentDue({ pool, checkout, onPay }: StageProps) {
  const { t } = useTranslation("items");
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState(false);
  const renewing = awaitsRenewal(pool);
  return (
    <>
      <PositionCard
        icon={renewing ? "renew" : "wallet"}
        title={t("checkout.due", { replace: checkout })}
        detail={t(renewing ? "checkout.renewalDetail" : "checkout.dueDetail", { name: pool.name })}
      />
      <Basket pool={pool} checkout={checkout}>
        <Button
          kind="text"
          icon="add"
          label={t("checkout.addAnother")}
          onPress={() => navigation.navigate("AddItem", { poolId: pool.id })}
        />
      </Basket>
      <TermsCard terms={pool.terms} />
      <Total pool={pool} checkout={checkout} onPay={onPay} />
      {renewing && pool.can.leave && (
        <ActionButton kind="text" label={t("checkout.decline")} onPress={() => setLeaving(true)} />
      )}
      {leaving && <LeaveDialog pool={pool} onClose={() => setLeaving(false)} />}
    </>
  );
}
