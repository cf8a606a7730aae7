import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { listInvitees, previewRoster } from "./queries";
import { inviteRoster } from "./service";

export const rosterRoutes: Route[] = [
  respond(api.previewRoster, (context, { params, userId, body }) =>
    previewRoster(context, params.id, userId, body.text),
  ),
  respond(api.previewRosterFile, (context, { params, userId, file }) =>
    previewRoster(context, params.id, userId, file),
  ),
  respond(api.listInvitees, (context, { params, userId, query }) =>
    listInvitees(context, params.id, userId, query),
  ),
  write(api.inviteRoster, (tx, { params, userId, body }) =>
    inviteRoster(tx, params.id, userId, body.emails),
  ),
];
