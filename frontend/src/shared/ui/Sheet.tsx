import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { columnWidth, space } from "../theme/metrics";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { KeyboardArea } from "./KeyboardArea";
import { Overlay, type OverlayProps } from "./Overlay";
import { Panel } from "./Panel";

export function Sheet({ title, onClose, children }: OverlayProps) {
  const { t } = useTranslation("ui");
  const { width } = useWindowDimensions();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardArea>
        <Panel docked={width < columnWidth.wide} onPressOutside={onClose}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Inline style={styles.header}>
              <Heading>{title}</Heading>
              <IconButton icon="close" label={t("close")} onPress={onClose} />
            </Inline>
            {children}
          </ScrollView>
        </Panel>
      </KeyboardArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.page, gap: space.lg },
  header: { justifyContent: "space-between", marginVertical: -space.sm },
});
