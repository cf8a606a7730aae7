import type { Route } from "../../shared/http/route";

export const accountDeletionRoutes: Route[] = [];
