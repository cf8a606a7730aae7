import { z } from "zod";
import { id, paragraphs, timestamp } from "../core";

export const MAX_POST_LENGTH = 1000;

export const newPost = z.object({ body: paragraphs(1, MAX_POST_LENGTH) });

export const post = z.object({
  id,
  poolId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  createdAt: timestamp,
});
export type Post = z.input<typeof post>;
