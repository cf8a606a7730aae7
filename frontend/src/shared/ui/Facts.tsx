import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../theme/metrics";
import { Inline } from "./Inline";
import { Muted } from "./Muted";
import { Stack } from "./Stack";

interface Fact {
  label: string;
  value: string | ReactElement;
}

export function Facts({ facts }: { facts: readonly (Fact | false | null | undefined)[] }) {
  return (
    <Stack gap={space.sm}>
      {facts.map(
        (fact) =>
          fact && (
            <Inline key={fact.label} accessible spread gap={space.lg}>
              <Muted>{fact.label}</Muted>
              {typeof fact.value === "string" ? (
                <Text variant="titleSmall" style={styles.value}>
                  {fact.value}
                </Text>
              ) : (
                fact.value
              )}
            </Inline>
          ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, fontVariant: ["tabular-nums"] } });
