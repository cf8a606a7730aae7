import { expect, test } from "vitest";
import { refundSentences } from "./refundSentences";

test.each([
  [0, false, ["noRefund"]],
  [0, true, ["pendingRefund"]],
  [7_800, false, ["refund"]],
  [7_800, true, ["refund", "pendingRefund"]],
])("paid %i, payment under way: %s", (premiumPaid, chargePending, sentences) => {
  expect(refundSentences(premiumPaid, chargePending)).toEqual(sentences);
});
