import type { Route } from "../../shared/http/route";

export const postRoutes: Route[] = [];
