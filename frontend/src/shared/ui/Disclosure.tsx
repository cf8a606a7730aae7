import { useState, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  initiallyOpen?: boolean;
}

export function Disclosure({ title, initiallyOpen = false, children }: PropsWithChildren<Props>) {
  const color = useAppTheme().colors.primary;
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Stack>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.target}>
        <Inline style={styles.summary}>
          <Text variant="labelLarge" style={[styles.title, { color }]}>
            {title}
          </Text>
          <Icon name={open ? "collapse" : "expand"} color={color} />
        </Inline>
      </Touchable>
      {open && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { margin: -space.sm, borderRadius: radius.card },
  summary: { minHeight: TOUCH_TARGET, padding: space.sm },
  title: { flex: 1 },
});
