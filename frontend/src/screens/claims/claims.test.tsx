import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { Calendar } from "react-native-paper-dates";
import { renderSignedIn } from "../../../test/render";
import { replyWith } from "../../../test/replies";
import { press, type } from "../../../test/steps";
import { baseApi } from "../../shared/api/baseApi";
import { tags } from "../../shared/api/tags";

const NOON = "2027-03-03T12:00:00.000Z";
const terms = { covered: "Dents", excluded: "Wear", evidence: "Photos of the damage" };

const claim = {
  id: "c1",
  poolId: "p1",
  poolName: "Brass band",
  currency: "EUR",
  itemName: "Trumpet",
  claimantName: "Kim",
  incidentDate: "2027-03-01",
  type: "damage",
  description: "It slid off the music stand.",
  amountRequested: 20_000,
  fullPayout: 18_000,
  payoutIfApproved: 18_000,
  payout: null,
  photoUrls: [],
  status: "in_review",
  jurorCount: 5,
  voteCount: 2,
  voteDeadline: NOON,
  myRole: "juror",
  can: { vote: true },
  terms,
  item: { declaredValue: 50_000, coveredFrom: NOON, photoUrls: [] },
  earlierClaims: [],
  timeline: [{ kind: "filed", at: NOON }],
  jurorReasons: [],
  organizerReason: null,
  appealOf: null,
  appealId: null,
  appealReason: null,
  appealDeadline: null,
};

/** The calendar draws nothing until it is told its size. */
function layOutCalendar() {
  const [frame] = screen.UNSAFE_getByType(Calendar.type).findAll(({ props }) => props.onLayout);
  fireEvent(frame, "layout", { nativeEvent: { layout: { width: 390, height: 420 } } });
}

test("a juror opens a duty, gives a reason and confirms the vote", async () => {
  const requests = replyWith({
    "GET /jury-duties": { items: [claim], nextCursor: null },
    "GET /claims/c1": claim,
    "POST /claims/c1/votes": claim,
  });
  await renderSignedIn("jury");

  await press(/Trumpet/);
  await type("Your reason", "The dent is plain to see.");
  await press("Approve");
  await press("Vote to approve");

  await screen.findByText("Your vote is in");
  expect(requests.find(({ route }) => route === "POST /claims/c1/votes").body).toEqual({
    decision: "approve",
    reason: "The dent is plain to see.",
    shareReason: false,
  });
});

test("a vote's question follows the fund, and says that a payout cut short may be topped up", async () => {
  replyWith({ "GET /claims/c1": claim });
  const { store } = await renderSignedIn("claims/c1");

  await type("Your reason", "The dent is plain to see.");
  await press("Approve");
  await screen.findByText(/pays out €180\.00\./);

  for (const [payoutIfApproved, words] of [
    [12_000, /pays out €120\.00, and up to €180\.00/],
    [0, /no money free right now.*up to €180\.00/],
  ]) {
    replyWith({ "GET /claims/c1": { ...claim, payoutIfApproved } });
    await act(async () => store.dispatch(baseApi.util.invalidateTags([tags.pool("p1")])));
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
});

test("the back button closes a dialog with text in it only after asking", async () => {
  replyWith({ "GET /claims/c1": claim });
  await renderSignedIn("claims/c1");
  const goBack = () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  await press("Stand aside");
  await type("Why are you standing aside?", "We share a flat.");
  goBack();
  await press("Keep editing");
  expect(screen.getByDisplayValue("We share a flat.")).toBeOnTheScreen();

  goBack();
  await press("Discard");
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("a payout that the fund cut short is labelled partial, with what is missing", async () => {
  const outcome = { status: "approved", payout: 12_000, partial: true, decidedAt: NOON, can: {} };
  replyWith({ "GET /claims/c1": { ...claim, ...outcome } });
  await renderSignedIn("claims/c1");

  expect(await screen.findByText("Partial payout")).toBeOnTheScreen();
  expect(screen.getByText(/€60\.00 is still missing/)).toBeOnTheScreen();
});

test("the claim form takes a covered day, names what it still lacks and sends nothing", async () => {
  const item = {
    id: "0b9c7e52-6d0e-4f7a-9a41-3f6f1f0c2d11",
    name: "Trumpet",
    coverLeft: 50_000,
    earliestDate: "2020-02-01",
    latestDate: "2020-02-20",
  };
  const requests = replyWith({
    "GET /pools/p1/claim-options": { currency: "EUR", terms, items: [item] },
  });
  await renderSignedIn("pools/p1/claims/new");

  await press("Incident date: Choose");
  layOutCalendar();
  fireEvent.press(screen.getByTestId("react-native-paper-dates-day-2020-1-14"));
  await press("Use 14 February 2020");
  await press("Submit claim");

  await screen.findByText("Add at least one photo.");
  await waitFor(() => expect(screen.getAllByText("This is required.")).toHaveLength(3));
  expect(screen.getByText("Check the 4 fields marked above.")).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.startsWith("POST"))).toEqual([]);
});
