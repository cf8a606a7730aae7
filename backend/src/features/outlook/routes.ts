import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { getOutlook } from "./queries";

export const outlookRoutes: Route[] = [
  respond(api.getOutlook, (context, { params, userId }) => getOutlook(context, params.id, userId)),
];
