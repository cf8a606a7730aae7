import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderSignedIn } from "../../../test/render";
import { refusal, replyWith } from "../../../test/replies";
import { postAdded } from "../../features/posts/api";

jest.useFakeTimers();

const postOf = (body) => ({
  id: body,
  poolId: "band",
  authorId: "me",
  authorName: "Kim",
  body,
  createdAt: "2027-03-01T10:00:00.000Z",
});
const THREAD = { items: [postOf("Welcome")], nextCursor: null, can: { moderate: false } };

test("a failed send is shown and keeps the draft, which goes through on the next try", async () => {
  const answers = [refusal(500, "internal_error", "Please try again."), postOf("Hello")];
  replyWith({ "GET /pools/band/posts": THREAD, "POST /pools/band/posts": () => answers.shift() });
  await renderSignedIn("pools/band/discussion");
  const draft = await screen.findByLabelText("Your message");
  const send = () => fireEvent.press(screen.getByRole("button", { name: "Post" }));

  fireEvent.changeText(draft, "Hello");
  send();
  expect(await screen.findByText("Please try again.")).toBeOnTheScreen();
  expect(draft).toHaveDisplayValue("Hello");

  send();
  expect(await screen.findByText("Hello")).toBeOnTheScreen();
  await waitFor(() => expect(draft).toHaveDisplayValue(""));
});

test("a post that arrives while the thread is being read is not lost", async () => {
  let answer;
  replyWith({ "GET /pools/band/posts": new Promise((resolve) => (answer = resolve)) });
  const { store } = await renderSignedIn("pools/band/discussion");

  await act(async () => {
    store.dispatch(postAdded(postOf("Just in")));
    answer(THREAD);
  });

  expect(await screen.findByText("Welcome")).toBeOnTheScreen();
  expect(await screen.findByText("Just in")).toBeOnTheScreen();
});
