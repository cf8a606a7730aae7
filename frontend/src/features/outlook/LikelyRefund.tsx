import type { Projection } from "@rainpot/contract/outlook";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../shared/i18n/useFormat";
import { Facts } from "../../shared/ui/Facts";

export function LikelyRefund({
  refund,
  currency,
}: Pick<Projection, "refund"> & { currency: string }) {
  const { t } = useTranslation("outlook");
  const { money } = useFormat();
  if (!refund) return null;
  const { low, likely, high } = refund;
  return (
    <Facts
      facts={[
        { label: t("refund.likely"), value: money(likely, currency) },
        low < high && {
          label: t("refund.mostly"),
          value: t("refund.range", { low, high, currency }),
        },
      ]}
    />
  );
}
