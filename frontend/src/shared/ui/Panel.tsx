import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Backdrop } from "../platform/focus";
import { columnWidth, radius, space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Entrance } from "./Entrance";

interface Props {
  docked?: boolean;
  onPressOutside: () => void;
}

/** The surface of a dialog or a sheet, with the app dimmed around it. */
export function Panel({ docked, onPressOutside, children }: PropsWithChildren<Props>) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.backdrop,
        docked ? styles.atBottom : [styles.inMiddle, { paddingBottom: insets.bottom + space.page }],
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
        {children}
      </Entrance>
      <Backdrop onPress={onPressOutside} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, flexShrink: 1, alignItems: "center", overflow: "hidden" },
  inMiddle: { justifyContent: "center", paddingHorizontal: space.lg },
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
});
