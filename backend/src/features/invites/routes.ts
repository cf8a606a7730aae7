import { api } from "@rainpot/contract";
import { networkOf } from "../../shared/http/network";
import { respond, write, type Route } from "../../shared/http/route";
import { getInvitation, joinPool, previewInvite } from "./joining";
import { listInvites } from "./queries";
import { createInvite, revokeInvite } from "./service";

export const inviteRoutes: Route[] = [
  respond(api.listInvites, (context, { params, userId, query }) =>
    listInvites(context, params.id, userId, query.cursor),
  ),
  respond(api.getInvitation, (context, { params, userId }) =>
    getInvitation(context, params.code, userId),
  ),
  respond(api.previewInvite, (context, { params, http }) =>
    previewInvite(context, params.code, networkOf(http.request)),
  ),
  write(api.createInvite, (tx, { params, userId, body }) =>
    createInvite(tx, params.id, userId, body),
  ),
  write(api.revokeInvite, (tx, { params, userId }) =>
    revokeInvite(tx, params.id, userId, params.inviteId),
  ),
  write(api.joinPool, (tx, { params, userId }) => joinPool(tx, params.code, userId)),
];
