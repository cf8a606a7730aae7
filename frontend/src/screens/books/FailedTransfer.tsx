import { entryNames } from "@rainpot/contract/books";
import type { Transfer } from "@rainpot/contract/payments";
import { useTranslation } from "react-i18next";
import { useRetryTransferMutation } from "../../features/books/api";
import { useFormat } from "../../shared/i18n/useFormat";
import { ActionButton } from "../../shared/ui/ActionButton";
import { useFeedback } from "../../shared/ui/feedback";
import { PositionCard } from "../../shared/ui/PositionCard";

export function FailedTransfer({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation("books");
  const { language } = useFormat();
  const { toast } = useFeedback();
  const [retryTransfer] = useRetryTransferMutation();
  const { id, kind, amount, currency, poolName } = transfer;

  async function retry() {
    await retryTransfer({ id }).unwrap();
    toast(t("failed.retried"));
  }

  return (
    <PositionCard
      icon="warning"
      tone="accent"
      title={t("failed.title", { amount, currency })}
      detail={t("failed.detail", { entry: entryNames[kind][language], poolName })}
    >
      <ActionButton icon="refresh" label={t("failed.retry")} onPress={retry} />
    </PositionCard>
  );
}
