import { useTranslation } from "react-i18next";
import { takesItems } from "../../../features/items/itemState";
import { AwaitedApproval } from "../../../features/mandate/AwaitedApproval";
import { MandateCard } from "../../../features/mandate/MandateCard";
import { TermsCard } from "../../../features/terms/TermsCard";
import { BackToPool } from "../../../features/pools/BackToPool";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Button } from "../../../shared/ui/Button";
import { EmptyState } from "../../../shared/ui/EmptyState";
import { PositionCard } from "../../../shared/ui/PositionCard";
import { Basket, type StageProps } from "./Basket";
import { hasMandate } from "./stage";

export function PaymentPending({ pool, checkout }: StageProps) {
  const { t } = useTranslation(["items", "pools"]);
  const { amountPending: amount, currency, mandate } = checkout;
  return (
    <>
      <PositionCard
        icon="pending"
        tone={mandate.approvalUrl ? "accent" : "primary"}
        title={t("pools:standing.pending.title", { amount, currency })}
        detail={t(mandate.approvalUrl ? "checkout.approvalDetail" : "checkout.pendingDetail")}
      >
        <AwaitedApproval approvalUrl={mandate.approvalUrl} />
        <BackToPool poolId={pool.id} />
      </PositionCard>
      <Basket pool={pool} checkout={checkout} />
    </>
  );
}

export function PaymentFailed({ pool, checkout, onPay }: StageProps) {
  const { t } = useTranslation(["items", "pools"]);
  const { amountDue, currency } = checkout;
  return (
    <>
      <PositionCard
        icon="warning"
        tone="negative"
        title={t("pools:standing.failed.title", { amount: amountDue, currency })}
        detail={t("pools:standing.failed.detail")}
      >
        <ActionButton
          icon="refresh"
          label={t("checkout.retry", { amountDue, currency })}
          onPress={onPay}
        />
      </PositionCard>
      {hasMandate(checkout) && <MandateCard />}
      <Basket pool={pool} checkout={checkout} />
      <TermsCard terms={pool.terms} folded />
    </>
  );
}

export function TooLateToPay({ pool, checkout }: StageProps) {
  const { t } = useTranslation(["items", "errors"]);
  return (
    <>
      <PositionCard
        icon="clock"
        tone="neutral"
        title={t("tooLate")}
        detail={t("errors:no_cover_left")}
      >
        <BackToPool poolId={pool.id} />
      </PositionCard>
      <Basket pool={pool} checkout={checkout} />
    </>
  );
}

export function NothingToPay({ pool }: StageProps) {
  const { t } = useTranslation("items");
  const navigation = useAppNavigation();
  return (
    <EmptyState picture="pot" title={t("checkout.settled")}>
      <BackToPool poolId={pool.id} />
      {takesItems(pool) && (
        <Button
          kind="text"
          icon="add"
          label={t("list.add")}
          onPress={() => navigation.navigate("AddItem", { poolId: pool.id })}
        />
      )}
    </EmptyState>
  );
}
