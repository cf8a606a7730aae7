import { ACCESS_TOKEN_MINUTES } from "@rainpot/contract/accounts";
import { CLOSE_TOKEN_ENDED } from "@rainpot/contract/realtime";
import { expect, onTestFinished, test, vi } from "vitest";
import { stayConnected } from "./socket";

const DROPPED = { code: 1006 };

vi.useFakeTimers();

async function connect() {
  const sockets = [];
  vi.stubGlobal(
    "WebSocket",
    class {
      constructor(url) {
        sockets.push(Object.assign(this, { url, startedAt: Date.now() }));
      }
      send() {}
      close = () => this.onclose({ code: 1000 });
    },
  );
  let renewals = 0;
  const getToken = vi.fn(async (refused) => `token-${refused ? ++renewals : renewals}`);
  const onListening = vi.fn();
  const stop = stayConnected({
    serverUrl: "https://club.test",
    getToken,
    onListening,
    onEvent() {},
  });
  onTestFinished(stop);
  await vi.advanceTimersByTimeAsync(0);

  async function closeAndWait(closing) {
    sockets.at(-1).onclose(closing);
    await nextTry();
  }

  async function nextTry() {
    getToken.mockClear();
    while (getToken.mock.calls.length === 0) await vi.advanceTimersToNextTimerAsync();
  }
  return { sockets, getToken, onListening, stop, closeAndWait, nextTry };
}

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])("waits twice as long after each failure, up to a limit (jitter %d)", async (jitter, waits) => {
  vi.spyOn(Math, "random").mockReturnValue(jitter);
  const { sockets, closeAndWait } = await connect();
  for (const wait of waits) {
    await closeAndWait(DROPPED);
    expect(sockets.at(-1).startedAt - sockets.at(-2).startedAt).toBe(wait);
  }
});

test("keeps its token after a drop, and renews one that has ended or was refused", async () => {
  const { sockets, onListening, closeAndWait } = await connect();
  sockets[0].onopen();
  await closeAndWait(DROPPED);
  sockets[1].onopen();
  await closeAndWait({ code: CLOSE_TOKEN_ENDED });
  await closeAndWait(DROPPED);

  expect(sockets.map(({ url }) => url)).toEqual(
    [0, 0, 1, 2].map((renewal) => `wss://club.test/ws?token=token-${renewal}`),
  );
  expect(onListening).toHaveBeenCalledTimes(2);
});

test.each([
  ["ends with its token", { code: CLOSE_TOKEN_ENDED }, 1],
  ["turns out to be dead", DROPPED, 2],
])("opens the next socket in time, beside one that %s", async (_, closing, reports) => {
  const { sockets, onListening, nextTry } = await connect();
  sockets[0].onopen();
  await nextTry();
  expect(sockets[1].startedAt - sockets[0].startedAt).toBeLessThan(ACCESS_TOKEN_MINUTES * 60_000);
  sockets[1].onopen();
  sockets[0].onclose(closing);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(sockets.map(({ url }) => url.split("=")[1])).toEqual(["token-0", "token-1"]);
  expect(onListening).toHaveBeenCalledTimes(reports);
});

test("tries again when no token can be had, and not once it is stopped", async () => {
  const { sockets, getToken, stop, closeAndWait } = await connect();
  getToken.mockRejectedValueOnce(new Error("no reply"));
  await closeAndWait(DROPPED);
  expect(sockets).toHaveLength(1);
  await vi.advanceTimersToNextTimerAsync();
  expect(sockets).toHaveLength(2);

  sockets[1].onopen();
  stop();
  expect(vi.getTimerCount()).toBe(0);
});
