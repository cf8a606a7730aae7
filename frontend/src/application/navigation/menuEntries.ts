import { useDrawerStatus } from "@react-navigation/drawer";
import { useWindowDimensions } from "react-native";
import { useGetAttentionQuery } from "../../features/activity/api";

export const MENU_WIDTH = 280;
const WIDE_WINDOW = 960;

export const MENU_ENTRIES = [
  { name: "MyPools", icon: "pools" },
  { name: "JuryDuty", icon: "jury" },
  { name: "Activity", icon: "bell" },
  { name: "MyMoney", icon: "wallet" },
  { name: "Profile", icon: "account" },
  { name: "HowItWorks", icon: "help" },
] as const;

export type MenuEntry = (typeof MENU_ENTRIES)[number];

/** The section that a screen belongs to when a link opened it, so that none lies beneath it. */
export const sectionOf = (screen: string | undefined) =>
  screen === "ChangePassword" || screen === "DeleteAccount" ? "Profile" : "MyPools";

export const isInMenu = (route: { name: string }) =>
  MENU_ENTRIES.some(({ name }) => name === route.name);

export const useMenuStaysOpen = () => useWindowDimensions().width >= WIDE_WINDOW;

export function useMenuCoversScreen() {
  const staysOpen = useMenuStaysOpen();
  return useDrawerStatus() === "open" && !staysOpen;
}

export function useMenuCounts(): Partial<Record<MenuEntry["name"], number>> {
  // The menu is always mounted and the socket keeps it current, so a new header need not ask again.
  const { data } = useGetAttentionQuery(undefined, { refetchOnMountOrArgChange: false });
  return { JuryDuty: data?.votesWaiting, Activity: data?.unreadCount };
}
