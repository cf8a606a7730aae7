import type { Page } from "@rainpot/contract/core";
import type { Post } from "@rainpot/contract/posts";

/** The pages of a discussion that have been read so far. */
export interface Thread {
  pages: Page<Post>[];
}

/** One's own post arrives twice, by reply and by socket, and the reply may trail a newer post. */
export function addPost({ pages }: Thread, post: Post) {
  const [first] = pages;
  if (!first || pages.some(({ items }) => items.some(({ id }) => id === post.id))) return;
  const newer = first.items.filter(({ createdAt }) => createdAt > post.createdAt);
  first.items.splice(newer.length, 0, post);
}

export function removePost({ pages }: Thread, postId: string) {
  const page = pages.find(({ items }) => items.some(({ id }) => id === postId));
  if (page) page.items = page.items.filter(({ id }) => id !== postId);
}
