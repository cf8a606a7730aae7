import { expect, test } from "vitest";
import { addPost, removePost } from "./thread";

const post = (minute) => ({ id: `at-${minute}`, createdAt: `2027-03-01T10:0${minute}:00.000Z` });
const threadOf = (...pages) => ({ pages: pages.map((minutes) => ({ items: minutes.map(post) })) });

test("a new post goes to the top, once however often it arrives", () => {
  const thread = threadOf([3, 2], [1]);
  addPost(thread, post(4));
  addPost(thread, post(4));
  addPost(thread, post(1));
  expect(thread).toEqual(threadOf([4, 3, 2], [1]));
});

test("a post that arrives late goes below those written after it", () => {
  const thread = threadOf([5, 2]);
  addPost(thread, post(4));
  expect(thread).toEqual(threadOf([5, 4, 2]));
});

test("a deleted post leaves whichever page held it", () => {
  const thread = threadOf([4, 3], [2, 1]);
  removePost(thread, "at-2");
  removePost(thread, "at-2");
  expect(thread).toEqual(threadOf([4, 3], [1]));
});
