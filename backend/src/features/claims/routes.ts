import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { appealClaim } from "./appeal";
import { fileClaim } from "./filing";
import { getClaimOptions } from "./options";
import { listClaims } from "./queries";
import { withdrawClaim } from "./withdrawal";

export const claimRoutes: Route[] = [
  respond(api.listClaims, (context, { params, userId, query }) =>
    listClaims(context, params.id, userId, query.cursor),
  ),
  respond(api.getClaimOptions, (context, { params, userId }) =>
    getClaimOptions(context, params.id, userId),
  ),
  write(api.fileClaim, (tx, { params, userId, body }) => fileClaim(tx, params.id, userId, body)),
  write(api.withdrawClaim, (tx, { params, userId, body }) =>
    withdrawClaim(tx, params.id, userId, body.reason),
  ),
  write(api.appealClaim, (tx, { params, userId, body }) =>
    appealClaim(tx, params.id, userId, body),
  ),
];
