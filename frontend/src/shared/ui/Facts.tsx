import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Inline } from "./Inline";
import { Muted } from "./Muted";
import { Stack } from "./Stack";

interface Fact {
  label: string;
  value: string | ReactElement;
}

export function Facts({ facts }: { facts: readonly (Fact | false | null | undefined)[] }) {
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <Stack gap={space.sm}>
      {facts.map(
        (fact) =>
          fact && (
            <Inline key={fact.label} accessible wrap>
              <Muted>{fact.label}</Muted>
              <View style={[styles.leader, { borderColor }]} />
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

const styles = StyleSheet.create({
  leader: { flexGrow: 1, marginTop: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  value: { flexShrink: 1, maxWidth: "100%", marginLeft: "auto", fontVariant: ["tabular-nums"] },
});
