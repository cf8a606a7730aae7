import type { PropsWithChildren } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnWidth, radius, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Entrance } from "./Entrance";
import { KeyboardArea } from "./KeyboardArea";

export type OverlayProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/** A panel over the dimmed app. React Native's Modal, unlike Paper's, holds the keyboard focus. */
export function Overlay({ title, onClose, docked, children }: OverlayProps & { docked?: boolean }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardArea>
        <View
          style={[
            styles.backdrop,
            docked ? styles.atBottom : styles.inMiddle,
            { paddingTop: insets.top + space.page, backgroundColor: colors.backdrop },
          ]}
        >
          <Entrance
            motion="rise"
            style={[
              styles.panel,
              docked && [styles.docked, { paddingBottom: insets.bottom }],
              { backgroundColor: colors.surface },
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </Entrance>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardArea>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", overflow: "hidden" },
  inMiddle: { justifyContent: "center", padding: space.lg },
  atBottom: { justifyContent: "flex-end" },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: columnWidth.narrow,
    borderRadius: radius.sheet,
    overflow: "hidden",
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { padding: space.page, gap: space.lg },
});
