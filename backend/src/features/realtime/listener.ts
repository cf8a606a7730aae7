import pg from "pg";
import type { Context } from "../../shared/context";
import { CHANNEL, unpackNotices, type Notice } from "./notices";

const RECONNECT_DELAY_MS = 500;
const ANSWER_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 30_000;

interface Handlers {
  onNotice: (notice: Notice) => void;
  /** Notices sent from now until the listener is back are lost. */
  onCut: () => void;
}

/** Hears every process's notices on a connection of its own, which it replaces when cut. */
export async function listenForNotices({ settings, log }: Context, { onNotice, onCut }: Handlers) {
  let client: pg.Client;
  let state: "listening" | "cut" | "stopped" = "cut";
  let timer: NodeJS.Timeout | undefined;

  function giveUp(failed: pg.Client, err: unknown) {
    log.warn({ err }, "realtime listener lost its connection");
    void failed.end();
  }

  // Repeating LISTEN changes nothing, and finds a connection that has died without a word.
  async function listen(current: pg.Client) {
    await current.query(`LISTEN ${CHANNEL}`);
    if (state === "stopped") return;
    state = "listening";
    const probe = () => listen(current).catch((err: unknown) => giveUp(current, err));
    timer = setTimeout(() => void probe(), PROBE_INTERVAL_MS);
  }

  function reconnectSoon() {
    clearTimeout(timer);
    if (state === "stopped") return;
    state = "cut";
    onCut();
    timer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
  }

  async function connect() {
    const current = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
      query_timeout: ANSWER_TIMEOUT_MS,
    });
    client = current;
    current.on("notification", ({ payload = "[]" }) => unpackNotices(payload).forEach(onNotice));
    current.on("error", (err) => giveUp(current, err));
    current.once("end", reconnectSoon);
    try {
      await current.connect();
      await listen(current);
    } catch (err) {
      giveUp(current, err);
    }
  }

  await connect();
  return {
    isListening: () => state === "listening",
    stop() {
      state = "stopped";
      clearTimeout(timer);
      return client.end();
    },
  };
}
