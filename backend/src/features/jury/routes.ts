import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { listJuryDuties } from "./duties";
import { decideClaim } from "./organizerDecision";
import { standAside } from "./recusal";
import { castVote } from "./voting";

export const juryRoutes: Route[] = [
  respond(api.listJuryDuties, (context, { userId, query }) =>
    listJuryDuties(context, userId, query.cursor),
  ),
  write(api.castVote, (tx, { params, userId, body }) => castVote(tx, params.id, userId, body)),
  write(api.standAside, (tx, { params, userId, body }) =>
    standAside(tx, params.id, userId, body.reason),
  ),
  write(api.decideClaim, (tx, { params, userId, body }) =>
    decideClaim(tx, params.id, userId, body),
  ),
];
