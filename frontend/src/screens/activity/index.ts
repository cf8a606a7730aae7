import type { ActivityRoutes } from "../../shared/routes/activity";
import type { ScreenList } from "../../shared/routes/navigation";
import { ActivityFeedScreen } from "./ActivityFeedScreen";

export const activityScreens: ScreenList<ActivityRoutes> = {
  Activity: { path: "activity", title: "activity:title", component: ActivityFeedScreen },
};
