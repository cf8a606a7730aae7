import type { Pool } from "@rainpot/contract/pools";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RenewalSheet } from "../../../features/members/RenewalSheet";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Notice } from "../../../shared/ui/Notice";

export function RenewalNotice({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["pools", "poolSettings"]);
  const navigation = useAppNavigation();
  const [offering, setOffering] = useState(false);
  const { status, renewalId, can } = pool;

  if (renewalId) {
    return (
      <Notice icon="renew" message={t("renewal.exists")}>
        <Button
          kind="outlined"
          label={t("poolSettings:renewal.open")}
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
        label={t("poolSettings:renewal.action")}
        onPress={() => setOffering(true)}
      />
      {offering && <RenewalSheet pool={pool} onClose={() => setOffering(false)} />}
    </Notice>
  );
}
