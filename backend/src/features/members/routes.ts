import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { leavePool, removeMember } from "./departures";
import { getProgress } from "./progress";
import { listMembers } from "./queries";
import { remindUnpaid } from "./reminders";

export const memberRoutes: Route[] = [
  respond(api.listMembers, (context, { params, userId, query }) =>
    listMembers(context, params.id, userId, query),
  ),
  respond(api.getPoolProgress, (context, { params, userId }) =>
    getProgress(context, params.id, userId),
  ),
  write(api.remindUnpaid, (tx, { params, userId }) => remindUnpaid(tx, params.id, userId)),
  write(api.removeMember, (tx, { params, userId }) =>
    removeMember(tx, params.id, userId, params.userId),
  ),
  write(api.leavePool, (tx, { params, userId }) => leavePool(tx, params.id, userId)),
];
