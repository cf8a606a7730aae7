import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "../ui/Icon";
import { Inline } from "../ui/Inline";
import { Muted } from "../ui/Muted";
import { Stack } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";

interface Props {
  label?: string;
  /** A few words opposite the label, such as a count of characters. */
  aside?: string;
  hint?: string;
  error?: string;
}

/** The label stands above its field, where it can wrap. Paper's floating one would be cut off. */
export function FieldFrame({ label, aside, hint, error, children }: PropsWithChildren<Props>) {
  const color = useAppTheme().colors.error;
  useAnnouncement(error);
  return (
    <Stack gap={space.xs}>
      {label ? (
        <Inline spread>
          <Text variant="labelLarge" style={styles.wrapping}>
            {label}
          </Text>
          {aside ? <Muted small>{aside}</Muted> : null}
        </Inline>
      ) : null}
      {children}
      {error ? (
        <Inline role="alert" gap={space.xs}>
          <Icon name="error" size={16} color={color} />
          <Text variant="bodyMedium" style={[styles.wrapping, { color }]}>
            {error}
          </Text>
        </Inline>
      ) : null}
      {hint && !error ? <Muted small>{hint}</Muted> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1, maxWidth: "100%" } });
