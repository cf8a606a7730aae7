import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { getAttention } from "./queries";

export const attentionRoutes: Route[] = [
  respond(api.getAttention, (context, { userId }) => getAttention(context, userId)),
];
