import { radius } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

export function useCardSurface() {
  const { colors } = useAppTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: "0 1px 2px rgba(5, 10, 16, 0.06)",
  };
}
