import type { Route } from "../../shared/http/route";

export const inviteRoutes: Route[] = [];
