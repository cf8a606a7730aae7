import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { columnWidth, space } from "../theme/metrics";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Overlay, type OverlayProps } from "./Overlay";

export function Sheet({ title, onClose, children }: OverlayProps) {
  const { t } = useTranslation("ui");
  const { width } = useWindowDimensions();
  return (
    <Overlay title={title} onClose={onClose} docked={width < columnWidth.wide}>
      <Inline style={styles.header}>
        <Heading>{title}</Heading>
        <IconButton icon="close" label={t("close")} onPress={onClose} />
      </Inline>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", marginVertical: -space.sm },
});
