import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { listPosts } from "./queries";
import { createPost, deletePost } from "./service";

export const postRoutes: Route[] = [
  respond(api.listPosts, (context, { params, userId, query }) =>
    listPosts(context, params.id, userId, query.cursor),
  ),
  write(api.createPost, (tx, { params, userId, body }) =>
    createPost(tx, params.id, userId, body.body),
  ),
  write(api.deletePost, (tx, { params, userId }) => deletePost(tx, params.id, userId)),
];
