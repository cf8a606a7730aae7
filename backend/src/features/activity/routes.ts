import type { Route } from "../../shared/http/route";

export const activityRoutes: Route[] = [];
