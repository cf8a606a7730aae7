import { NavigationContainer } from "@react-navigation/native";
import { screen, waitFor } from "@testing-library/react-native";
import { renderPart } from "../../../test/render";
import { replyWith } from "../../../test/replies";
import { NeedsYouCard } from "../../features/activity/NeedsYouCard";
import { ActivityFeedScreen } from "./ActivityFeedScreen";

jest.useFakeTimers();

const POOL = { poolId: "band", poolName: "Brass band", currency: "EUR" };

const joined = (id, actorName) => ({
  ...POOL,
  id,
  actorName,
  type: "member_joined",
  params: {},
  createdAt: "2027-03-01T10:00:00.000Z",
});

const show = (element) => renderPart(<NavigationContainer>{element}</NavigationContainer>);

test("news is worded with names as typed, and still looks new once it is marked read", async () => {
  const entries = [joined("newest", "{{pool}} $t(title)"), joined("older", null)];
  let readUpTo;
  const requests = replyWith({
    "GET /activity": () => ({
      items: entries.map((entry) => ({ ...entry, unread: !readUpTo })),
      nextCursor: null,
    }),
    "POST /activity/read": ({ body }) => (readUpTo = body.upTo),
  });
  show(<ActivityFeedScreen />);

  await waitFor(() => expect(requests).toHaveLength(3));
  expect(readUpTo).toBe("newest");
  expect(await screen.findByText("{{pool}} $t(title) joined.")).toBeOnTheScreen();
  expect(screen.getByText("Former member joined.")).toBeOnTheScreen();
  expect(screen.getAllByText("New")).toHaveLength(2);
});

test("each task says what to do, where and by when", async () => {
  const tasks = [
    { ...POOL, kind: "vote", claimId: "c", itemName: "Trumpet", dueAt: "2027-03-04T12:00:00.000Z" },
    { ...POOL, kind: "retry_transfer", claimId: null, amount: 2490, dueAt: null },
  ];
  replyWith({ "GET /attention": { unreadCount: 0, votesWaiting: 1, tasks } });
  show(<NeedsYouCard />);

  const [vote, transfer] = await screen.findAllByRole("button");
  expect(vote).toHaveTextContent(/^Vote on the claim for “Trumpet”Brass band · by .*2027/);
  expect(transfer).toHaveTextContent("€24.90 did not reach you. Try the transfer againBrass band");
});
