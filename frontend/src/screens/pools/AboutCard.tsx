import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useFormat } from "../../shared/i18n/useFormat";
import { Card } from "../../shared/ui/Card";
import { Facts } from "../../shared/ui/Facts";

type About = Pick<
  Pool,
  "description" | "category" | "coverCap" | "currency" | "periodMonths" | "organizerName"
>;

export function AboutCard({ pool }: { pool: About }) {
  const { t } = useTranslation("pools");
  const { money } = useFormat();
  return (
    <Card icon={pool.category} title={t("about.title")}>
      {pool.description !== "" && <Text variant="bodyMedium">{pool.description}</Text>}
      <Facts
        facts={[
          { label: t("fields.category"), value: t(`category.${pool.category}`) },
          { label: t("fields.coverCap"), value: money(pool.coverCap, pool.currency) },
          { label: t("fields.period"), value: t("months", { months: pool.periodMonths }) },
          pool.organizerName !== null && { label: t("about.organizer"), value: pool.organizerName },
        ]}
      />
    </Card>
  );
}
