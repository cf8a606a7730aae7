import { TERMS_NOTICE, type CoverTerms } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useFormat } from "../../shared/i18n/useFormat";
import { space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { Card } from "../../shared/ui/Card";
import { Disclosure } from "../../shared/ui/Disclosure";
import { Icon } from "../../shared/ui/Icon";
import { Inline } from "../../shared/ui/Inline";
import { Notice } from "../../shared/ui/Notice";
import { Stack } from "../../shared/ui/Stack";

const PARTS = [
  { part: "covered", icon: "done", tone: "positive" },
  { part: "excluded", icon: "failed", tone: "negative" },
  { part: "evidence", icon: "camera", tone: "primary" },
] as const;

export function TermsCard({ terms, folded }: { terms: CoverTerms; folded?: boolean }) {
  const { t } = useTranslation("claims");
  const { language } = useFormat();
  const { tones } = useAppTheme();

  const parts = PARTS.filter(({ part }) => terms[part]).map(({ part, icon, tone }) => (
    <Stack key={part} gap={space.xs}>
      <Inline>
        <Icon name={icon} size={18} color={tones[tone].main} />
        <Text variant="titleSmall" style={{ flexShrink: 1 }}>
          {t(`terms.${part}`)}
        </Text>
      </Inline>
      <Text variant="bodyMedium">{terms[part]}</Text>
    </Stack>
  ));

  return (
    <Card title={t("terms.title")} icon="document">
      {folded ? <Disclosure title={t("terms.read")}>{parts}</Disclosure> : parts}
      <Notice tone="neutral" message={TERMS_NOTICE[language]} />
    </Card>
  );
}
