import { expect, test } from "vitest";
import { sampleItem, unpaidItem } from "../../../test/samples";
import { savingOf } from "./saving";

const quoteFor = (declaredValue, premium) => ({ declaredValue, premium });

test("a paid item's new value costs or returns the difference", () => {
  expect(savingOf(sampleItem(), 60_000, quoteFor(60_000, 4680))).toEqual({
    effect: "andPayMore",
    amount: 780,
  });
  expect(savingOf(sampleItem(), 40_000, quoteFor(40_000, 3120))).toEqual({
    effect: "andRefund",
    amount: 780,
  });
});

test("a paid item cannot be saved on the quote for another value", () => {
  expect(savingOf(sampleItem(), 60_000, quoteFor(6000, 468))).toBeUndefined();
});

test("no quote is needed where saving moves no money", () => {
  expect(savingOf(sampleItem(), 50_000)).toEqual({ effect: "only" });
  expect(savingOf(unpaidItem("pending"), 50_000)).toEqual({ effect: "only" });
  expect(savingOf(unpaidItem(), 60_000)).toEqual({ effect: "andPay" });
});
