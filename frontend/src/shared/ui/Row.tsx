import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { growingWithText } from "../theme/fonts";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Inline } from "./Inline";
import { Muted } from "./Muted";
import { Stack } from "./Stack";
import { Touchable } from "./Touchable";
import { useCardSurface } from "./useCardSurface";

interface Props {
  leading?: ReactNode;
  title: string;
  /** A whole sentence reads better as body text. */
  titleVariant?: "titleMedium" | "bodyLarge";
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
}

export function Row({
  leading,
  title,
  titleVariant = "titleMedium",
  subtitle,
  trailing,
  onPress,
  highlighted,
  children,
}: PropsWithChildren<Props>) {
  const { accent } = useAppTheme().tones;
  const surface = [useCardSurface(), highlighted && { borderColor: accent.main }];
  const content = (
    <View style={styles.content}>
      {leading}
      <Stack gap={space.sm} style={styles.body}>
        <Inline spread>
          <View style={styles.words}>
            <Text variant={titleVariant}>{title}</Text>
            {subtitle ? <Muted>{subtitle}</Muted> : null}
          </View>
          {trailing}
        </Inline>
        {children}
      </Stack>
    </View>
  );
  if (!onPress) return <View style={surface}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={surface}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", flexWrap: "wrap", gap: space.md, padding: space.lg },
  // Large text moves below whatever leads the row.
  body: { flexGrow: 1, flexShrink: 1, flexBasis: growingWithText(120), justifyContent: "center" },
  // With less room than this for the title, whatever trails it moves below.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: growingWithText(130) },
});
