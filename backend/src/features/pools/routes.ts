import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { getPool, listPools } from "./queries";
import { createPool, updatePool } from "./service";
import { getPoolSummary } from "./summary";

export const poolRoutes: Route[] = [
  respond(api.listPools, (context, { userId, query }) => listPools(context, userId, query.cursor)),
  respond(api.getPool, (context, { params, userId }) => getPool(context, params.id, userId)),
  respond(api.getPoolSummary, (context, { params, userId }) =>
    getPoolSummary(context, params.id, userId),
  ),
  write(api.createPool, (tx, { userId, body, language }) =>
    createPool(tx, userId, body, language()),
  ),
  write(api.updatePool, (tx, { params, userId, body }) => updatePool(tx, params.id, userId, body)),
];
