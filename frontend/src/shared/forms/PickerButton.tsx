import type { RefCallBack } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "../ui/Icon";
import type { IconName } from "../ui/icons";
import { Inline } from "../ui/Inline";
import { Touchable } from "../ui/Touchable";
import { FieldFrame } from "./FieldFrame";

interface Props {
  ref: RefCallBack;
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  picked: string | undefined;
  onPress: () => void;
}

/** Looks like a field, and opens a sheet or a calendar. */
export function PickerButton({ ref, label, hint, error, icon, picked, onPress }: Props) {
  const { t } = useTranslation("ui");
  const { colors } = useAppTheme();
  const text = picked ?? t("choose");
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, { borderColor: error ? colors.error : colors.outline }]}
      >
        <Inline gap={space.md} style={styles.content}>
          {icon && <Icon name={icon} color={colors.primary} />}
          <Text
            variant="bodyLarge"
            style={[styles.text, !picked && { color: colors.onSurfaceVariant }]}
          >
            {text}
          </Text>
          <Icon name="expand" />
        </Inline>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.control },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, paddingVertical: space.md },
  text: { flex: 1 },
});
