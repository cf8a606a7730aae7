import type { inviteEndpoints } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import type { Reply } from "../../shared/api/request";
import { RULE_FIGURES } from "../../shared/i18n/ruleFigures";
import { space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { Card } from "../../shared/ui/Card";
import { Heading } from "../../shared/ui/Heading";
import { Icon } from "../../shared/ui/Icon";
import { Inline } from "../../shared/ui/Inline";
import { Stack } from "../../shared/ui/Stack";

const POINTS = [
  { point: "pay", icon: "moneyOut", tone: "primary" },
  { point: "get", icon: "shield", tone: "positive" },
  { point: "risk", icon: "warning", tone: "accent" },
] as const;

/** What a member of this pool pays, gets and risks. */
export function Bargain({ pool }: { pool: Reply<typeof inviteEndpoints.previewInvite> }) {
  const { t } = useTranslation("auth");
  const { tones } = useAppTheme();
  return (
    <Card>
      {POINTS.map(({ point, icon, tone }) => (
        <Stack key={point} gap={space.xs}>
          <Inline>
            <Icon name={icon} color={tones[tone].main} />
            <Heading level={3}>{t(`invitation.${point}Title`)}</Heading>
          </Inline>
          <Text variant="bodyMedium">
            {t(`invitation.${point}`, { replace: { ...pool, ...RULE_FIGURES } })}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
