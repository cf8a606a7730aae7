import { expect, test } from "vitest";
import { dailyFund } from "./dailyFund";

test("the fund keeps its balance through days without entries", () => {
  const history = [
    { day: "2027-03-27", balance: 500 },
    { day: "2027-03-30", balance: 200 },
  ];

  expect(dailyFund(history)).toEqual([500, 500, 500, 200]);
});
