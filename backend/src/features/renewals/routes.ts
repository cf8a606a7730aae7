import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { previewRenewal, renewPool } from "./service";

export const renewalRoutes: Route[] = [
  respond(api.previewRenewal, (context, { params, userId }) =>
    previewRenewal(context, params.id, userId),
  ),
  write(api.renewPool, (tx, { params, userId }) => renewPool(tx, params.id, userId)),
];
