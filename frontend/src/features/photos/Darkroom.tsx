import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../shared/theme/metrics";
import { themes } from "../../shared/theme/theme";
import { Heading } from "../../shared/ui/Heading";
import { IconButton } from "../../shared/ui/IconButton";
import { Inline } from "../../shared/ui/Inline";
import { Overlay, type OverlayProps } from "../../shared/ui/Overlay";

/** The whole screen, dark in either scheme, for taking a photo or looking at one. */
export function Darkroom({
  title,
  controls,
  onClose,
  children,
}: OverlayProps & { controls: ReactNode }) {
  const { t } = useTranslation("ui");
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <Overlay title={title} onClose={onClose}>
      <ThemeProvider theme={themes.dark}>
        <StatusBar style="light" />
        <View style={[styles.room, clearance]}>
          <Inline style={styles.header}>
            <IconButton icon="close" label={t("close")} onPress={onClose} />
            <Heading level={3}>{title}</Heading>
          </Inline>
          {children}
          <Inline wrap gap={space.lg} style={styles.controls}>
            {controls}
          </Inline>
        </View>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: themes.dark.colors.background },
  header: { padding: space.sm },
  controls: { padding: space.lg, justifyContent: "center" },
});
