import type { Member } from "@rainpot/contract/members";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../shared/ui/feedback";
import { useHandOverPoolMutation } from "./api";

export function useHandOver({ id, currency, fundBalance }: Pool) {
  const { t } = useTranslation("members");
  const { confirm, toast } = useFeedback();
  const [handOverPool] = useHandOverPoolMutation();

  return ({ userId, displayName: name }: Member) =>
    confirm({
      title: t("handOver.title", { name }),
      message: t("handOver.consequence", { name, fundBalance, currency }),
      confirmLabel: t("handOver.confirm"),
      async onConfirm() {
        await handOverPool({ id, body: { userId } }).unwrap();
        toast(t("handOver.done", { name }));
      },
    });
}
