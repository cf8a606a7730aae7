import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../shared/theme/metrics";
import { Logo } from "../../shared/ui/Logo";
import { Muted } from "../../shared/ui/Muted";
import { UnbrokenText } from "../../shared/ui/UnbrokenText";

const LOGO_SIZE = 80;

export function Brand() {
  const { t } = useTranslation(["shell", "auth"]);
  return (
    <View style={styles.brand}>
      <Logo size={LOGO_SIZE} />
      <UnbrokenText role="heading" variant="displaySmall" style={styles.name}>
        {t("appName")}
      </UnbrokenText>
      <Muted centered>{t("auth:tagline")}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: space.sm, paddingTop: space.xl, paddingBottom: space.sm },
  name: { fontWeight: "700" },
});
