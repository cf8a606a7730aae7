import type { ClaimDetail, Observation } from "@rainpot/contract/claims";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { PhotoStrip } from "../../../features/photos/PhotoStrip";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { space, TOUCH_TARGET } from "../../../shared/theme/metrics";
import { Card } from "../../../shared/ui/Card";
import { IconButton } from "../../../shared/ui/IconButton";
import { IconTile } from "../../../shared/ui/IconTile";
import { Inline } from "../../../shared/ui/Inline";
import { Muted } from "../../../shared/ui/Muted";

function ObservationLine({ observation }: { observation: Observation }) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  return (
    <Inline gap={space.md}>
      {"photoUrl" in observation ? (
        <PhotoStrip
          label={t("observations.title")}
          urls={[observation.photoUrl]}
          size={TOUCH_TARGET}
        />
      ) : (
        <IconTile icon="calendar" tone="neutral" />
      )}
      <Text variant="bodyMedium" style={{ flex: 1 }}>
        {t(`observations.${observation.kind}`, { replace: observation })}
      </Text>
      {"claimId" in observation && (
        <IconButton
          icon="forward"
          label={t("observations.openOther")}
          onPress={() => navigation.push("Claim", { claimId: observation.claimId })}
        />
      )}
    </Inline>
  );
}

export function ObservationsCard({ claim }: { claim: ClaimDetail }) {
  const { t } = useTranslation("claims");
  const observations = claim.confidential?.observations ?? [];
  if (observations.length === 0) return null;
  return (
    <Card title={t("observations.title")} icon="search">
      {observations.map((observation, index) => (
        <ObservationLine key={index} observation={observation} />
      ))}
      <Muted small>{t(claim.can.answer ? "observations.explain" : "observations.caution")}</Muted>
    </Card>
  );
}
