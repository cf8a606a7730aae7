import { api } from "@rainpot/contract";
import { respond } from "../../shared/http/route";
import { getOutlook } from "./queries";

export const outlookRoutes = [
  respond(api.getOutlook, (context, { params, userId }) => getOutlook(context, params.id, userId)),
];
