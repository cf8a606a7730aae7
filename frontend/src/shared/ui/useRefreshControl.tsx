import { RefreshControl } from "react-native";
import { useAppTheme } from "../theme/theme";
import { useTask } from "./useTask";

export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useAppTheme();
  const { busy, start } = useTask();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={busy}
        onRefresh={() => start(onRefresh)}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
