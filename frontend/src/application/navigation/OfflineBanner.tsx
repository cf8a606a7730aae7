import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useOnline } from "../../shared/api/connection";
import { useUserId } from "../../shared/api/session";
import { MODEST_TEXT } from "../../shared/theme/fonts";
import { space } from "../../shared/theme/metrics";
import { useAppTheme } from "../../shared/theme/theme";
import { Icon } from "../../shared/ui/Icon";
import { Inline } from "../../shared/ui/Inline";

export function OfflineBanner() {
  const { t } = useTranslation();
  const { container, onContainer } = useAppTheme().tones.accent;
  const userId = useUserId();
  if (useOnline()) return null;

  return (
    <Inline
      gap={space.md}
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Icon name="offline" color={onContainer} />
      <Text variant="bodyMedium" {...MODEST_TEXT} style={[styles.text, { color: onContainer }]}>
        {t(userId ? "connection.offline" : "connection.neededToSignIn")}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
