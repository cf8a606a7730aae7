import type { Pool } from "@rainpot/contract/pools";
import { renewalOpensAt } from "@rainpot/rules/lifecycle";
import { useTranslation } from "react-i18next";
import { RenewalSheet } from "../../../features/members/RenewalSheet";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { BlockedRow } from "./BlockedRow";
import { DialogRow } from "./DialogRow";

export function RenewalRow({ pool }: { pool: Pool }) {
  const { t } = useTranslation(["poolSettings", "errors"]);
  const navigation = useAppNavigation();
  const { renewalId, endAt, asOf, timeZone } = pool;
  const title = t("renewal.action");
  const renewed = t("errors:already_renewed");

  if (renewalId) {
    const open = () => navigation.push("Pool", { poolId: renewalId });
    return <MenuRow icon="renew" title={t("renewal.open")} subtitle={renewed} onPress={open} />;
  }
  if (!pool.can.renew) {
    const when = endAt && renewalOpensAt(new Date(endAt));
    const tooEarly = when && when > new Date(asOf);
    return (
      <BlockedRow
        title={title}
        reason={tooEarly ? t("renewal.opensOn", { when, timeZone }) : renewed}
      />
    );
  }
  return (
    <DialogRow icon="renew" title={title} subtitle={t("renewal.hint")}>
      {(close) => <RenewalSheet pool={pool} onClose={close} />}
    </DialogRow>
  );
}
