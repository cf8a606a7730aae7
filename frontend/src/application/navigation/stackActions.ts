import { CommonActions, StackActions, type NavigationState } from "@react-navigation/native";
import { POOL_TABS } from "../../shared/routes/navigation";
import { sectionOf, type MenuEntry } from "./menuEntries";

/** A screen that a link opened has none beneath it. Back then leads to its pool or its section. */
export function goUp(route?: { name: string; params?: object }) {
  const params = route?.params ?? {};
  const isPoolTab = POOL_TABS.some((tab) => tab === route?.name);
  return "poolId" in params && !isPoolTab
    ? StackActions.replace("Pool", { poolId: params.poolId })
    : StackActions.replace(sectionOf(route?.name));
}

/**
 * My Pools lies beneath every other section of the menu, so the system's back button leads home.
 * The stack keeps its key, or the browser's history would not record the step.
 */
export function openSection(drawer: NavigationState | undefined, name: MenuEntry["name"]) {
  const stack = drawer?.routes[0]?.state as NavigationState;
  const home = stack.routes.find((route) => route.name === "MyPools") ?? { name: "MyPools" };
  const routes = name === "MyPools" ? [home] : [home, { name }];
  return {
    ...CommonActions.reset({ ...stack, index: routes.length - 1, routes }),
    target: stack.key,
  };
}
