import type { Pool, PoolConsequences } from "@rainpot/contract/pools";
import { EARLY_END_NOTICE_DAYS } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import {
  useCancelPoolMutation,
  useEndPoolEarlyMutation,
  useStartPoolMutation,
} from "../../../features/members/api";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { ConfirmDialog, type Confirmation } from "../../../shared/ui/ConfirmDialog";
import { useFeedback } from "../../../shared/ui/feedback";
import type { IconName } from "../../../shared/ui/icons";
import { BlockedRow } from "./BlockedRow";
import { DialogRow } from "./DialogRow";

interface Props<Act extends keyof PoolConsequences> {
  pool: Pool;
  effect: PoolConsequences[Act];
}

interface ActProps {
  icon: IconName;
  title: string;
  subtitle: string;
  question: Confirmation;
}

function ActRow({ question, ...row }: ActProps) {
  return (
    <DialogRow {...row} tone={question.destructive ? "negative" : undefined}>
      {(close) => <ConfirmDialog {...question} onClose={close} />}
    </DialogRow>
  );
}

export function StartRow({ pool: { id, currency, timeZone }, effect }: Props<"start">) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const { celebrate } = useFeedback();
  const navigation = useAppNavigation();
  const [startPool] = useStartPoolMutation();
  const title = t("start.action");
  if (effect.obstacle) return <BlockedRow title={title} reason={t(`errors:${effect.obstacle}`)} />;

  const { unpaidMembers: count, payBy } = effect;
  const cover = t("start.consequence", { ...effect, currency, timeZone });
  const question = {
    title: t("start.title"),
    message: count > 0 ? `${cover}\n\n${t("start.unpaid", { count, payBy, timeZone })}` : cover,
    confirmLabel: t("start.confirm"),
    async onConfirm() {
      await startPool({ id }).unwrap();
      celebrate(t("start.done"));
      navigation.popTo("Pool", { poolId: id });
    },
  };
  return <ActRow icon="start" title={title} subtitle={t("start.hint")} question={question} />;
}

export function CancelRow({ pool: { id, currency }, effect }: Props<"cancel">) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const { toast } = useFeedback();
  const navigation = useAppNavigation();
  const [cancelPool] = useCancelPoolMutation();
  const title = t("cancel.action");
  if (effect.obstacle) return <BlockedRow title={title} reason={t(`errors:${effect.obstacle}`)} />;

  const refunds = t("cancel.refunds", { ...effect, count: effect.refundedMembers, currency });
  const question = {
    title: t("cancel.title"),
    message: `${refunds}\n\n${t("cancel.consequence")}`,
    confirmLabel: t("cancel.confirm"),
    cancelLabel: t("cancel.keep"),
    destructive: true,
    async onConfirm() {
      await cancelPool({ id }).unwrap();
      toast(t("cancel.done"));
      navigation.popTo("Pool", { poolId: id });
    },
  };
  return <ActRow icon="cancel" title={title} subtitle={t("cancel.hint")} question={question} />;
}

export function EndEarlyRow({ pool: { id, currency, timeZone }, effect }: Props<"endEarly">) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const { toast } = useFeedback();
  const [endPoolEarly] = useEndPoolEarlyMutation();
  const title = t("endEarly.action");
  if (effect.obstacle) return <BlockedRow title={title} reason={t(`errors:${effect.obstacle}`)} />;

  const hint = t("endEarly.hint", { days: EARLY_END_NOTICE_DAYS });
  const question = {
    title: t("endEarly.title"),
    message: t("endEarly.consequence", { ...effect, currency, timeZone }),
    confirmLabel: t("endEarly.confirm"),
    destructive: true,
    async onConfirm() {
      const { endAt } = await endPoolEarly({ id }).unwrap();
      toast(t("endEarly.done", { endAt, timeZone }));
    },
  };
  return <ActRow icon="finish" title={title} subtitle={hint} question={question} />;
}
