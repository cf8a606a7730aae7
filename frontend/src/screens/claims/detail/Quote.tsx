import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../../shared/i18n/useFormat";
import { space } from "../../../shared/theme/metrics";
import { useAppTheme, type Tone } from "../../../shared/theme/theme";
import { Inline } from "../../../shared/ui/Inline";
import { Muted } from "../../../shared/ui/Muted";
import { Stack } from "../../../shared/ui/Stack";

interface Props {
  by: string;
  at?: string;
  text: string;
  tone?: Tone;
}

export function Quote({ by, at, text, tone = "neutral", children }: PropsWithChildren<Props>) {
  const { t } = useTranslation("claims");
  const { moment } = useFormat();
  const color = useAppTheme().tones[tone].main;
  return (
    <Stack gap={space.xs} style={[styles.quote, { borderColor: color }]}>
      <Inline spread>
        <Text variant="labelLarge" style={[styles.author, { color }]}>
          {by}
        </Text>
        {at ? <Muted small>{moment(at)}</Muted> : null}
      </Inline>
      {text ? (
        <Text variant="bodyLarge" selectable>
          {text}
        </Text>
      ) : (
        <Muted>{t("removedText")}</Muted>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: space.md },
  author: { flexShrink: 1, maxWidth: "100%" },
});
