import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Notice } from "../../../shared/ui/Notice";

export function RenewalNotice({ pool: { id, status, renewalId, can } }: { pool: Pool }) {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  if (renewalId) {
    return (
      <Notice icon="renew" message={t("renewal.exists")}>
        <Button
          kind="outlined"
          label={t("renewal.open")}
          onPress={() => navigation.push("Pool", { poolId: renewalId })}
        />
      </Notice>
    );
  }
  if (!can.renew) return null;
  return (
    <Notice
      icon="renew"
      message={t(status === "cancelled" ? "renewal.secondTry" : "renewal.offer")}
    >
      <Button
        kind="outlined"
        label={t("renewal.start")}
        onPress={() => navigation.navigate("PoolSettings", { poolId: id })}
      />
    </Notice>
  );
}
