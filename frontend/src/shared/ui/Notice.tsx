import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { radius, space } from "../theme/metrics";
import { useAppTheme, type Tone } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Stack } from "./Stack";
import { useAnnouncement } from "./useAnnouncement";

const ICONS: Record<Tone, IconName> = {
  neutral: "info",
  primary: "info",
  accent: "warning",
  positive: "done",
  negative: "error",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
}

export function Notice({
  tone = "primary",
  icon = ICONS[tone],
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  const { container, onContainer: color } = useAppTheme().tones[tone];
  const urgent = tone === "negative";
  useAnnouncement(urgent ? message : undefined);
  return (
    <Stack style={[styles.notice, { backgroundColor: container }]}>
      <View role={urgent ? "alert" : undefined} style={styles.statement}>
        <Icon name={icon} color={color} />
        <View style={styles.words}>
          {title ? (
            <Text variant="titleSmall" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodyMedium" style={{ color }}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  statement: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
