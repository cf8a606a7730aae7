import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { columnWidth, space } from "../theme/metrics";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { KeyboardArea } from "./KeyboardArea";
import { Overlay, type OverlayProps } from "./Overlay";
import { Panel } from "./Panel";

/** Its title and its footer stay in place while the rest scrolls. */
export function Sheet({ title, footer, onClose, children }: OverlayProps & { footer?: ReactNode }) {
  const { t } = useTranslation("ui");
  const { width } = useWindowDimensions();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardArea>
        <Panel docked={width < columnWidth.wide} onPressOutside={onClose}>
          <Inline style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton icon="close" label={t("close")} onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.content}>{footer}</View>}
        </Panel>
      </KeyboardArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.page, paddingTop: space.sm, gap: space.lg },
  header: {
    justifyContent: "space-between",
    paddingTop: space.md,
    paddingLeft: space.page,
    paddingRight: space.sm,
  },
});
