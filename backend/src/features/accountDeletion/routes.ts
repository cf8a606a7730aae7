import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import { listBlockers } from "./blockers";
import { deleteAccount } from "./service";

export const accountDeletionRoutes: Route[] = [
  respond(api.listDeletionBlockers, (context, { userId }) => listBlockers(context, userId)),
  respond(api.deleteMe, (context, { userId, body }) =>
    deleteAccount(context, userId, body.password),
  ),
];
