import type { PoolRoutes } from "../../shared/routes/pools";
import type { PoolTabList, ScreenList } from "../../shared/routes/navigation";

export const poolScreens: ScreenList<PoolRoutes> = {};

export const overviewTab: PoolTabList = {};
