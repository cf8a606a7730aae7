import { postEndpoints, type Post } from "@rainpot/contract/posts";
import type { ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { baseApi, type ApiState } from "../../shared/api/baseApi";
import { mutation, pagedQuery } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";
import { addPost, removePost, type Thread } from "./thread";

const postsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPosts: pagedQuery(build, postEndpoints.listPosts, ({ id }) => [tags.posts(id)]),
    createPost: mutation(build, postEndpoints.createPost),
    deletePost: mutation(build, postEndpoints.deletePost),
  }),
});

export const { useListPostsInfiniteQuery, useCreatePostMutation, useDeletePostMutation } = postsApi;

export type CacheDispatch = ThunkDispatch<ApiState, unknown, UnknownAction>;

/**
 * Edits the cached thread, so that the reader keeps their place. A read that is under way may not
 * know of the edit, so it is made once more after that.
 */
const editThread =
  (poolId: string, edit: (thread: Thread) => void) => (dispatch: CacheDispatch) => {
    const apply = () => dispatch(postsApi.util.updateQueryData("listPosts", { id: poolId }, edit));
    const reads = dispatch(postsApi.util.getRunningQueriesThunk());
    apply();
    if (reads.length > 0) void Promise.all(reads).then(apply);
  };

export const postAdded = (post: Post) => editThread(post.poolId, (thread) => addPost(thread, post));

export const postRemoved = (poolId: string, postId: string) =>
  editThread(poolId, (thread) => removePost(thread, postId));
