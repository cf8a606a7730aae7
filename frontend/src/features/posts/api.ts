import { postEndpoints, type Post } from "@rainpot/contract/posts";
import type { ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";
import { addPost, removePost, type Thread } from "./thread";

const postsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A thread that has to be read again starts over from its newest page.
    listPosts: pagedQuery(build, postEndpoints.listPosts, ({ id }) => [tags.posts(id)], {
      refetchCachedPages: false,
    }),
    createPost: mutation(build, postEndpoints.createPost),
    deletePost: mutation(build, postEndpoints.deletePost),
  }),
});

export const { useListPostsInfiniteQuery, useCreatePostMutation, useDeletePostMutation } = postsApi;

export type CacheDispatch = ThunkDispatch<
  Record<typeof baseApi.reducerPath, ReturnType<typeof postsApi.reducer>>,
  unknown,
  UnknownAction
>;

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
