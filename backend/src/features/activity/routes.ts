import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { markRead } from "./markRead";
import { listActivity } from "./queries";

export const activityRoutes: Route[] = [
  respond(api.listActivity, ({ db }, { userId, query }) => listActivity(db, userId, query.cursor)),
  write(api.markActivityRead, (tx, { userId, body }) => markRead(tx, userId, body.upTo)),
];
