import type { MemberRoutes } from "../../shared/routes/members";
import type { PoolTabList, ScreenList } from "../../shared/routes/navigation";

export const memberScreens: ScreenList<MemberRoutes> = {};

export const membersTab: PoolTabList = {};
