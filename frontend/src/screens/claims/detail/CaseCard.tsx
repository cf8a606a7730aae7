import type { ClaimDetail } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { PhotoStrip } from "../../../features/photos/PhotoStrip";
import { useFormat } from "../../../shared/i18n/useFormat";
import { useMemberName } from "../../../shared/i18n/useMemberName";
import { space } from "../../../shared/theme/metrics";
import { Card } from "../../../shared/ui/Card";
import { Facts } from "../../../shared/ui/Facts";
import { Muted } from "../../../shared/ui/Muted";
import { Stack } from "../../../shared/ui/Stack";
import { EarlierClaims } from "./EarlierClaims";
import { Quote } from "./Quote";

const PHOTO_SIZE = 100;

function Photos({ label, urls }: { label: string; urls: string[] }) {
  if (urls.length === 0) return null;
  return (
    <Stack gap={space.xs} style={styles.side}>
      <Muted small>{label}</Muted>
      <PhotoStrip label={label} urls={urls} size={PHOTO_SIZE} />
    </Stack>
  );
}

export function CaseCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const { day, money } = useFormat();
  const nameOf = useMemberName();
  const { item, currency } = claim;
  const { serialNumber, policeReference } = claim.confidential ?? {};
  return (
    <Card title={claim.itemName || t("removedItem")} icon="claim">
      <Quote by={nameOf(claim.claimantName)} text={claim.description} />
      {claim.appealReason !== null && <Quote by={t("appeal.grounds")} text={claim.appealReason} />}
      <View style={styles.comparison}>
        <Photos label={t("evidence.registered")} urls={item.photoUrls} />
        <Photos label={t("evidence.claimed")} urls={claim.photoUrls} />
      </View>
      <Divider />
      <Facts
        facts={[
          { label: t("facts.type"), value: t(`type.${claim.type}`) },
          { label: t("facts.date"), value: day(claim.incidentDate) },
          { label: t("facts.coveredFrom"), value: day(item.coveredFrom, claim.timeZone) },
          { label: t("filing.amount"), value: money(claim.amountRequested, currency) },
          { label: t("facts.declaredValue"), value: money(item.declaredValue, currency) },
          serialNumber ? { label: t("facts.serialNumber"), value: serialNumber } : null,
          policeReference ? { label: t("facts.policeReference"), value: policeReference } : null,
        ]}
      />
      <EarlierClaims claim={claim} />
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md, columnGap: space.xl },
  side: { maxWidth: "100%" },
});
