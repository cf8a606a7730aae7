import type { PoolTabList, ScreenList } from "../../shared/routes/navigation";
import type { PoolRoutes } from "../../shared/routes/pools";
import { CloseSummaryScreen } from "./CloseSummaryScreen";
import { MyPoolsScreen } from "./MyPoolsScreen";

export const poolScreens: ScreenList<PoolRoutes> = {
  MyPools: { path: "pools", title: "menu.MyPools", component: MyPoolsScreen },
  CloseSummary: {
    path: "pools/:poolId/summary",
    title: "pools:titles.summary",
    component: CloseSummaryScreen,
  },
};

export const overviewTab: PoolTabList = {};
