import type { PoolTabList, ScreenList } from "../../shared/routes/navigation";
import type { PoolRoutes } from "../../shared/routes/pools";
import { CloseSummaryScreen } from "./CloseSummaryScreen";
import { CreatePoolScreen } from "./create/CreatePoolScreen";
import { JoinPoolScreen } from "./join/JoinPoolScreen";
import { MyPoolsScreen } from "./MyPoolsScreen";
import { OverviewTab } from "./overview/OverviewTab";

export const poolScreens: ScreenList<PoolRoutes> = {
  MyPools: { path: "pools", title: "menu.MyPools", component: MyPoolsScreen },
  CreatePool: { path: "pools/new", title: "pools:titles.create", component: CreatePoolScreen },
  JoinPool: { path: "join/:code?", title: "pools:titles.join", component: JoinPoolScreen },
  CloseSummary: {
    path: "pools/:poolId/summary",
    title: "pools:titles.summary",
    component: CloseSummaryScreen,
  },
};

export const overviewTab: PoolTabList = { Overview: OverviewTab };
