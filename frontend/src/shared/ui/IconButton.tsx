import { StyleSheet } from "react-native";
import { radius, TOUCH_TARGET } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: Props) {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon
        name={icon}
        size={22}
        color={disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
