import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { readPoolAsMember } from "../poolAccess/read";
import { getItem, listItems } from "./queries";
import { quoteItem } from "./quote";
import { addItem } from "./service";

// Editing and deleting can charge a member or start the pool, so their routes are in payments.
export const itemRoutes: Route[] = [
  respond(api.listItems, async (context, { userId, params }) => {
    const { items } = await listItems(context, userId, params.id);
    return { items, nextCursor: null };
  }),
  respond(api.getItem, (context, { userId, params }) => getItem(context, userId, params.id)),
  respond(api.quoteItem, async (context, { userId, params, query }) => {
    const pool = await readPoolAsMember(context, params.id, userId);
    return quoteItem(pool, context.clock.now(), query.declaredValue);
  }),
  write(api.addItem, (tx, { userId, params, body }) => addItem(tx, userId, params.id, body)),
];
