import { describe, expect, test } from "vitest";
import { detailOf, headlineOf, toneOf } from "./position";

const claim = (changes = {}) => ({
  status: "in_review",
  myRole: "member",
  payout: null,
  extended: false,
  decidedBy: null,
  confidential: null,
  can: {},
  ...changes,
});

const questioned = (answer) => ({ confidential: { questions: [{ answer }] } });

describe("where a claim stands", () => {
  test("what the reader has to do comes before the claim's status", () => {
    expect(headlineOf(claim())).toBe("in_review");
    expect(headlineOf(claim({ can: { vote: true } }))).toBe("vote");
    expect(headlineOf(claim({ status: "escalated", can: { decide: true } }))).toBe("decide");
  });

  test("an open question is a task for the claimant alone", () => {
    expect(headlineOf(claim({ ...questioned(null), can: { answer: true } }))).toBe("answer");
    expect(headlineOf(claim({ ...questioned({}), can: { answer: true } }))).toBe("in_review");
    expect(headlineOf(claim(questioned(null)))).toBe("in_review");
  });

  test("only the claimant is told that the money is theirs", () => {
    expect(headlineOf(claim({ status: "paid", payout: 180, myRole: "claimant" }))).toBe("paidToMe");
    expect(headlineOf(claim({ status: "paid", payout: 180 }))).toBe("paid");
  });

  test("an approval that the fund cannot pay promises no transfer", () => {
    const unfunded = claim({ status: "approved", payout: 0, myRole: "claimant" });
    expect(headlineOf(unfunded)).toBe("approvedUnfunded");
    expect(toneOf(unfunded)).toBe("neutral");
  });

  test("a partial payout is not presented as the final amount", () => {
    const short = claim({ status: "approved", payout: 90, partial: true, myRole: "claimant" });
    expect(headlineOf(short)).toBe("approvedInPart");
  });

  test("the organizer is addressed about their deadline, and others are told of it", () => {
    expect(detailOf(claim({ status: "escalated", can: { decide: true } }))).toBe("decide");
    expect(detailOf(claim({ status: "escalated" }))).toBe("escalated");
  });

  test("the detail names the extension, and later who decided", () => {
    expect(detailOf(claim({ extended: true }))).toBe("extended");
    expect(detailOf(claim({ status: "denied", extended: true, decidedBy: "own_claim_rule" }))).toBe(
      "own_claim_rule",
    );
  });
});
