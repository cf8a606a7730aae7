import { StackActions } from "@react-navigation/native";
import { POOL_TABS } from "../../shared/routes/navigation";

/** A screen that a link opened has none beneath it. Back then leads to its pool, or else home. */
export function goUp(route?: { name: string; params?: object }) {
  const params = route?.params ?? {};
  const isPoolTab = POOL_TABS.some((tab) => tab === route?.name);
  return "poolId" in params && !isPoolTab
    ? StackActions.replace("Pool", { poolId: params.poolId })
    : StackActions.replace("MyPools");
}
