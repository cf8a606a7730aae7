import { expect, test, vi } from "vitest";
import { tags } from "../../shared/api/tags";
import { gatherTags, staleAfter } from "./staleTags";

vi.useFakeTimers();

test("a burst of events causes one round of reads, and a post causes none", () => {
  const invalidate = vi.fn();
  const stale = gatherTags(invalidate);
  const hear = (type) => stale.add(staleAfter({ type, poolId: "band" }, "kim"));

  ["claim.vote_count", "claim.changed", "pool.changed", "activity.created"].forEach(hear);
  vi.runAllTimers();
  hear("post.created");
  vi.runAllTimers();

  expect(invalidate.mock.calls).toEqual([[[tags.pool("band"), tags.mine]]]);
});

test("a steady stream of events does not put the reads off for ever", () => {
  const invalidate = vi.fn();
  const stale = gatherTags(invalidate);
  for (let event = 0; event < 20; event++) {
    stale.add([tags.mine]);
    vi.advanceTimersByTime(100);
  }
  expect(invalidate).toHaveBeenCalledTimes(5);
});

test("only my own departure puts the discussion in doubt", () => {
  const departure = { type: "member.left", poolId: "band", userId: "kim" };
  expect(staleAfter(departure, "kim")).toContainEqual(tags.posts("band"));
  expect(staleAfter(departure, "ola")).not.toContainEqual(tags.posts("band"));
});
