import type { Route } from "../../shared/http/route";

export const paymentRoutes: Route[] = [];
