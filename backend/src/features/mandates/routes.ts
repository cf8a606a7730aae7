import type { Route } from "../../shared/http/route";

export const mandateRoutes: Route[] = [];
