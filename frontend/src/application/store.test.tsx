import { accountEndpoints } from "@rainpot/contract/accounts";
import { getItemAsync } from "expo-secure-store";
import { NO_REPLY, refusal, replyWith } from "../../test/replies";
import "../features/activity/api";
import "../features/pools/api";
import "../features/posts/api";
import { baseApi } from "../shared/api/baseApi";
import { watchList } from "../shared/api/pagesInView";
import { request } from "../shared/api/request";
import { MAX_SAVED_CHARACTERS } from "../shared/api/savedReplies";
import { signedIn, signedOut } from "../shared/api/session";
import { tags } from "../shared/api/tags";
import { keepTokens } from "../shared/api/tokens";
import { createStore } from "./store";

const EXPIRED = refusal(401, "not_signed_in");
const RENEWED = { accessToken: "access 2", refreshToken: "refresh 2" };

const getMe = () => request(accountEndpoints.getMe);
const rename = (displayName) => request(accountEndpoints.updateMe, { body: { displayName } });
const readPool = (id) => store.dispatch(baseApi.endpoints.getPool.initiate({ id }));
const everythingHeld = () => JSON.stringify(store.getState());

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  store = createStore();
  await keepTokens({ accessToken: "access 1", refreshToken: "refresh 1" });
  store.dispatch(signedIn({ userId: "kim", destination: "pools" }));
});

describe("an expired token", () => {
  test("is renewed once for all the requests that meet it", async () => {
    const requests = replyWith({
      "GET /me": ({ headers }) =>
        headers.Authorization === "Bearer access 2" ? { id: "kim" } : EXPIRED,
      "POST /auth/refresh": RENEWED,
    });

    expect(await Promise.all([getMe(), getMe(), getMe()])).toEqual(Array(3).fill({ id: "kim" }));

    const refreshes = requests.filter(({ route }) => route === "POST /auth/refresh");
    expect(refreshes.map(({ body }) => body)).toEqual([{ refreshToken: "refresh 1" }]);
    expect(await getItemAsync("refreshToken")).toBe("refresh 2");
  });

  test.each([
    ["the refresh is refused", EXPIRED],
    ["the new token is refused too", RENEWED],
  ])("signs out when %s", async (_, refreshReply) => {
    replyWith({ "GET /me": EXPIRED, "POST /auth/refresh": refreshReply });
    await expect(getMe()).rejects.toThrow("not_signed_in");
    expect(store.getState().session).toMatchObject({ userId: null, signOutReason: "expired" });
  });

  test.each([
    ["a 503", refusal(503, "temporarily_unavailable")],
    ["no network", NO_REPLY],
  ])("keeps the sign-in when the refresh meets %s", async (_, refreshReply) => {
    replyWith({ "GET /me": EXPIRED, "POST /auth/refresh": refreshReply });
    await expect(getMe()).rejects.toThrow();
    expect(store.getState()).toMatchObject({
      session: { userId: "kim" },
      connection: { online: false },
    });
    expect(await getItemAsync("refreshToken")).toBe("refresh 1");
  });
});

test("a write keeps its key until it is answered, whatever is sent meanwhile", async () => {
  const replies = [NO_REPLY, {}, {}];
  const requests = replyWith({
    "PATCH /me": () => replies.shift(),
    "POST /me/email-verification": {},
  });

  await expect(rename("Kim")).rejects.toThrow("Network Error");
  await request(accountEndpoints.requestEmailVerification);
  await rename("Kim");
  await rename("Kim");

  const [lost, , retried, later] = requests.map(({ headers }) => headers["Idempotency-Key"]);
  expect(retried).toBe(lost);
  expect(later).not.toBe(lost);
});

describe("a list of five pages", () => {
  const originalArgs = { id: "p1" };
  const readPosts = (options) =>
    store.dispatch(baseApi.endpoints.listPosts.initiate(originalArgs, options));
  const serve = (row) =>
    replyWith({
      "GET /pools/p1/posts": () => ({ items: [row, row], nextCursor: String(Math.random()) }),
    });

  test.each([
    ["at its top", [{ first: 0, last: 1 }], ["new"]],
    ["half way down", [{ first: 5, last: 6 }], ["outdated", "outdated", "new", "new"]],
    ["at its end", [{ first: 8, last: 20 }], [...Array(4).fill("outdated"), "new"]],
    ["at two places", [0, 4].map((row) => ({ first: row, last: row })), ["new", "new", "new"]],
    ["whole", [], Array(5).fill("new")],
  ])("that is shown %s reads only that part again", async (_, places, expected) => {
    serve("old");
    await readPosts();
    for (let page = 1; page < 5; page++) await readPosts({ direction: "forward" });
    const stops = places.map((rows) =>
      watchList({ endpointName: "listPosts", originalArgs, rowsNeeded: () => rows }),
    );

    const requests = serve("new");
    store.dispatch(baseApi.util.invalidateTags([tags.posts("p1")]));
    await jest.advanceTimersByTimeAsync(1000);
    stops.forEach((stop) => stop());

    const { pages } = baseApi.endpoints.listPosts.select(originalArgs)(store.getState()).data;
    expect(pages.map((page) => (page.outdated ? "outdated" : page.items[0]))).toEqual(expected);
    expect(requests).toHaveLength(expected.filter((page) => page === "new").length);
  });
});

describe("saved replies", () => {
  test("lose a pool that answers 403, and keep the others", async () => {
    replyWith({ "GET /pools/p1": { name: "Brass band" }, "GET /pools/p2": { name: "Choir" } });
    await Promise.all([readPool("p1"), readPool("p2")]);

    replyWith({ "GET /pools/p1": refusal(403, "access_denied") });
    await readPool("p1");

    expect(everythingHeld()).not.toContain("Brass band");
    expect(everythingHeld()).toContain("Choir");
  });

  test("lose only the one read when a member may no longer make it", async () => {
    replyWith({
      "GET /pools/p1": { name: "Brass band" },
      "GET /attention": { tasks: [{ poolId: "p1" }] },
    });
    await Promise.all([readPool("p1"), store.dispatch(baseApi.endpoints.getAttention.initiate())]);

    replyWith({ "GET /pools/p1": refusal(403, "organizer_only") });
    await readPool("p1");

    expect(everythingHeld()).not.toContain("Brass band");
    expect(store.getState().savedReplies.newestFirst).toHaveLength(1);
  });

  test("go at sign-out, even one that was still on its way", async () => {
    replyWith({
      "GET /pools/p1": { name: "Brass band" },
      "GET /pools/p2": () => store.dispatch(signedOut("asked")) && { name: "Choir" },
    });
    await readPool("p1");
    await readPool("p2");
    expect(everythingHeld()).not.toMatch(/Brass band|Choir/);
  });

  test("drop the oldest when they outgrow their space", async () => {
    const large = { description: "x".repeat(MAX_SAVED_CHARACTERS * 0.4) };
    replyWith({ "GET /pools/p1": large, "GET /pools/p2": large, "GET /pools/p3": large });
    for (const id of ["p1", "p2", "p3"]) await readPool(id);
    expect(store.getState().savedReplies.newestFirst.map(({ poolId }) => poolId)).toEqual([
      "p3",
      "p2",
    ]);
  });
});
