import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { MODEST_TEXT } from "../../shared/theme/fonts";
import { barHeight, space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { IconButton } from "../../shared/ui/IconButton";
import { Inline } from "../../shared/ui/Inline";
import { OfflineBanner } from "./OfflineBanner";

/** A title is never cut off. One that a phone must wrap, such as a pool's name, is set smaller. */
const LONGEST_LARGE_TITLE = 24;

interface HeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps) {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={{ backgroundColor: colors.background }}>
      {title !== undefined && (
        <Inline gap={space.xs} style={[styles.bar, { borderColor: colors.outlineVariant }]}>
          {left}
          <Text
            role="heading"
            variant={title.length > LONGEST_LARGE_TITLE ? "titleMedium" : "titleLarge"}
            android_hyphenationFrequency="normal"
            {...MODEST_TEXT}
            style={[styles.title, !left && styles.alone]}
          >
            {title}
          </Text>
          {right}
        </Inline>
      )}
      <OfflineBanner />
    </SafeAreaView>
  );
}

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="back" label={t("back")} onPress={onPress} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: barHeight.header,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
  alone: { marginStart: space.md },
});
