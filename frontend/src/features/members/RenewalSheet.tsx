import type { Pool } from "@rainpot/contract/pools";
import type { RenewalPreview } from "@rainpot/contract/renewals";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useOnline } from "../../shared/api/connection";
import { useFormat } from "../../shared/i18n/useFormat";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { Facts } from "../../shared/ui/Facts";
import { useFeedback } from "../../shared/ui/feedback";
import { Notice } from "../../shared/ui/Notice";
import { QueryView } from "../../shared/ui/QueryView";
import { Sheet } from "../../shared/ui/Sheet";
import { useTask } from "../../shared/ui/useTask";
import { usePreviewRenewalQuery, useRenewPoolMutation } from "./api";

function Offer({ pool, offer }: { pool: Pool; offer: RenewalPreview }) {
  const { t } = useTranslation("poolSettings", { keyPrefix: "renewal" });
  const { day, money, number } = useFormat();
  const { coverCap, currency, timeZone } = pool;
  const { premiumAtCap, previousPremiumAtCap, targetMembers, earliestStartAt } = offer;
  return (
    <>
      <Text variant="bodyLarge">
        {t("invited", { count: offer.invitedMembers })} {t("noCharge")}
      </Text>
      <Facts
        facts={[
          { label: t("premium", { coverCap, currency }), value: money(premiumAtCap, currency) },
          { label: t("previousPremium"), value: money(previousPremiumAtCap, currency) },
          { label: t("minimum"), value: number(offer.minMembers) },
          targetMembers !== null && { label: t("target"), value: number(targetMembers) },
          {
            label: t("start"),
            value: earliestStartAt ? day(earliestStartAt, timeZone) : t("onceFull"),
          },
          !earliestStartAt && { label: t("payBy"), value: day(offer.formingDeadline, timeZone) },
        ]}
      />
    </>
  );
}

export function RenewalSheet({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { t } = useTranslation("poolSettings", { keyPrefix: "renewal" });
  const { celebrate } = useFeedback();
  const navigation = useAppNavigation();
  const online = useOnline();
  const preview = usePreviewRenewalQuery({ id: pool.id });
  const [renewPool] = useRenewPoolMutation();
  const { busy, failure, start } = useTask();

  async function renew() {
    const renewal = await renewPool({ id: pool.id }).unwrap();
    onClose();
    celebrate(t("done"));
    navigation.replace("Pool", { poolId: renewal.id });
  }

  const footer = (
    <>
      {failure && <Notice tone="negative" message={failure.message} />}
      <Button
        icon="renew"
        label={t("confirm")}
        busy={busy}
        disabled={!online || !preview.data}
        onPress={() => start(renew)}
      />
    </>
  );
  return (
    <Sheet title={t("action")} footer={footer} onClose={onClose}>
      <QueryView query={preview}>{(offer) => <Offer pool={pool} offer={offer} />}</QueryView>
    </Sheet>
  );
}
