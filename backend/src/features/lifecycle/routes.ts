import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { getConsequences } from "./consequences";
import { cancelByHand, endEarly, handOver, startByHand } from "./organizerActs";

export const lifecycleRoutes: Route[] = [
  respond(api.getPoolConsequences, (context, { params, userId }) =>
    getConsequences(context, params.id, userId),
  ),
  write(api.startPool, (tx, { params, userId }) => startByHand(tx, params.id, userId)),
  write(api.cancelPool, (tx, { params, userId }) => cancelByHand(tx, params.id, userId)),
  write(api.endPoolEarly, (tx, { params, userId }) => endEarly(tx, params.id, userId)),
  write(api.handOverPool, (tx, { params, userId, body }) =>
    handOver(tx, params.id, userId, body.userId),
  ),
];
