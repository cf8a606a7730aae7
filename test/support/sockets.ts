import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";

/** Opens the person's event socket for the running test, and keeps all that arrives on it. */
export async function openSocket(server, { accessToken }, options = {}) {
  const socket = new WebSocket(`${server.url}/ws?token=${accessToken}`, options);
  const events = [];
  socket.on("message", (message) => events.push(JSON.parse(message)));
  const closed = new Promise((resolve) => socket.once("close", resolve));
  await once(socket, "open");
  onTestFinished(() => socket.terminate());

  /** Waits for an event with these fields. Events keep their order, so all before it are in too. */
  const heard = (fields) =>
    vi.waitUntil(
      () => events.find((event) => Object.keys(fields).every((key) => event[key] === fields[key])),
      { timeout: 20_000, interval: 10 },
    );

  return { socket, events, closed, heard };
}
