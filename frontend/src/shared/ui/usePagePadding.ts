import { NavigationContext } from "@react-navigation/native";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme/metrics";

/** Keeps a page clear of the notch and the home bar. A tab bar already covers the latter. */
export function usePagePadding() {
  const insets = useSafeAreaInsets();
  const inTab = use(NavigationContext)?.getState().type === "tab";
  return {
    paddingTop: space.page,
    paddingLeft: space.page + insets.left,
    paddingRight: space.page + insets.right,
    paddingBottom: space.page + (inTab ? 0 : insets.bottom),
  };
}
