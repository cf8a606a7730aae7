import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

export function Loading() {
  const { t } = useTranslation("ui");
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t("loading")}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
