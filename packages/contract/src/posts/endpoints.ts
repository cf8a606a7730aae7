import { z } from "zod";
import { defineEndpoints, pageOf, pageQuery } from "../core";
import { newPost, post } from "./schemas";

export const postEndpoints = defineEndpoints({
  listPosts: {
    method: "GET",
    path: "/pools/:id/posts",
    summary: "A pool's discussion, newest first",
    access: "member",
    query: pageQuery,
    reply: pageOf(post).extend({ can: z.object({ moderate: z.boolean() }) }),
  },
  createPost: {
    method: "POST",
    path: "/pools/:id/posts",
    summary: "Post in a pool's discussion",
    access: "member",
    body: newPost,
    reply: post,
    status: 201,
  },
  deletePost: {
    method: "DELETE",
    path: "/posts/:id",
    summary: "Delete a post, as its author or as the pool's organizer",
    access: "owner",
  },
});
