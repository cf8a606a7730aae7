import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderPart, renderSignedIn } from "../../../test/render";
import { refusal, replyWith } from "../../../test/replies";
import { RUNNING, sampleItem, samplePool, unpaidItem } from "../../../test/samples";
import { PeriodCard } from "./PeriodCard";

const pageOf = (...items) => ({ items, nextCursor: null });

const QUOTE = {
  currency: "EUR",
  periodMonths: 12,
  lossRate: 0.12,
  premiumRate: 0.156,
  declaredValue: 50_000,
  premium: 7800,
  minMembers: 34,
  members: 34,
  fullPayoutChance: 0.78,
  expectedSurplus: 9000,
  refund: null,
  chanceBySize: { smallest: 34, chances: [0.78, 0.88, 0.87] },
};
const OUTLOOK = { ...QUOTE, payoutBands: [{ upTo: null, chance: 1 }], atStart: QUOTE };
const CHECKOUT = {
  items: [unpaidItem()],
  amountDue: 3900,
  amountPending: 0,
  currency: "EUR",
  cover: { coveredFrom: null, coveredUntil: null },
  mandate: { mandateStatus: "none", earlierMandateInUse: false },
};
const covered = sampleItem({ coveredFrom: RUNNING.startAt, coveredUntil: RUNNING.endAt, can: {} });

const REPLIES = {
  "GET /pools": pageOf(samplePool()),
  "POST /quotes": QUOTE,
  "GET /invites/ACDE3467": { ...samplePool(), poolId: "p1", premiumAtCap: 7800, outlook: OUTLOOK },
  "GET /pools/p1": samplePool(),
  "GET /pools/p1/items": pageOf(sampleItem()),
  "GET /pools/p1/item-quote": { ...QUOTE, ...CHECKOUT.cover },
  "GET /pools/p1/checkout": CHECKOUT,
  "GET /pools/p2/claims": pageOf(),
  "GET /pools/p2": samplePool({ id: "p2", ...RUNNING }),
  "GET /pools/p2/items": pageOf(covered),
  "GET /pools/p3": refusal(403, "access_denied"),
  "GET /pools/p4/summary": {
    poolName: "Choir",
    status: "closed",
    currency: "EUR",
    premiums: 100_000,
    payouts: 30_000,
    surplus: 70_000,
    premiumPaid: 10_000,
    refund: 7000,
    refundStatus: "failed",
  },
};

test.each([
  ["pools", "3 of 5 members paid"],
  ["pools/new", "15.6%"],
  ["join", "Were you invited?"],
  ["join/ACDE3467", "You are invited to Brass band"],
  ["pools/p1/items", "Worth €500.00"],
  ["pools/p1/items/new", /An item worth €500.00 costs €78.00/],
  ["pools/p1/items/i1", "Premium for this item"],
  ["pools/p2", /^Trumpet is covered until/],
  ["pools/p2/items/i1", "Items can be changed only while the pool is forming."],
  ["pools/p1/renew", "Review and pay €39.00"],
  ["pools/p2/claims", "No claims yet"],
  ["pools/p3", "Access denied"],
  ["pools/p4/summary", "Have it sent again"],
])("%s shows %s", async (path, text) => {
  replyWith(REPLIES);
  await renderSignedIn(path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("paying confirms the total shown, and opens the provider's page in the browser", async () => {
  const approvalUrl = "https://bank.example.org/approve";
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  let checkout = CHECKOUT;
  replyWith({
    ...REPLIES,
    "GET /pools/p1/checkout": () => checkout,
    "POST /pools/p1/payments": ({ body }) => {
      checkout = {
        ...CHECKOUT,
        amountDue: 0,
        amountPending: body.amount,
        mandate: { approvalUrl },
      };
      return { premiumDue: body.amount, paymentStatus: "pending" };
    },
  });
  await renderSignedIn("pools/p1/pay");

  fireEvent.press(await screen.findByRole("button", { name: "Pay €39.00" }));
  fireEvent.press(await screen.findByRole("button", { name: "Approve with the provider" }));
  expect(await screen.findByText("Your payment of €39.00 is pending")).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(approvalUrl);
});

test("a server without payments says so in place of taking one", async () => {
  replyWith({ ...REPLIES, "GET /server": { paymentsEnabled: false, legalPages: [] } });
  await renderSignedIn("pools/p1/pay");
  expect(await screen.findByText(/Payments are not set up on this server/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay €39.00" })).toBeDisabled();
});

test("a renewal that has its minimum does not promise joining after its start", () => {
  const renewal = { earliestStartAt: "2027-03-10T10:00:00.000Z" };
  renderPart(<PeriodCard pool={samplePool(renewal)} />);
  expect(screen.getByText("20 March 2027")).toBeOnTheScreen();

  screen.rerender(<PeriodCard pool={samplePool({ ...renewal, paidMembers: 5 })} />);
  expect(screen.queryByText("20 March 2027")).toBeNull();
  expect(screen.getAllByText("10 March 2027")).toHaveLength(2);
});
