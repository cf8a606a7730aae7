import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { promisify } from "node:util";
import { SOCKET_PATH } from "@rainpot/contract";
import { noop } from "es-toolkit";
import { WebSocketServer } from "ws";
import type { Context } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { Hub } from "./hub";
import { limitLifetime } from "./lifetime";
import { listenForNotices } from "./listener";

// Clients only listen, so they have no use for a large frame.
export const MAX_FRAME_BYTES = 1024;
export const MAX_SOCKETS_PER_USER = 100;

function refuse(connection: Duplex, status: number) {
  const reply = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  connection.end(reply, () => connection.destroy());
}

async function readPoolIds({ db }: Context, userId: string) {
  const sql = "SELECT ARRAY(SELECT pool_id FROM memberships WHERE user_id = $1) AS pool_ids";
  return (await db.one<{ poolIds: string[] }>(sql, [userId])).poolIds;
}

/** Serves the event socket on the API's own port. */
export async function startRealtime(context: Context, httpServer: Server) {
  const hub = new Hub();
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const dropAll = () => server.clients.forEach((socket) => socket.terminate());
  // Clients read their data afresh when they reconnect, which covers what a cut listener missed.
  const listener = await listenForNotices(context, {
    onNotice: (notice) => hub.deliver(notice),
    onCut: dropAll,
  });

  const checkerOf = (token: string) => () =>
    context.accessTokens.verify(token).then(Boolean, () => false);

  async function admit(request: IncomingMessage, connection: Duplex, head: Buffer) {
    const url = URL.parse(request.url ?? "", context.settings.publicUrl);
    if (url?.pathname !== SOCKET_PATH) return refuse(connection, 404);
    const token = url.searchParams.get("token") ?? "";
    const { userId, expiresAt } = await context.accessTokens.verify(token);
    const poolIds = await hub.currentPools(userId, () => readPoolIds(context, userId));
    if (!listener.isListening()) return refuse(connection, 503);
    if (hub.countSockets(userId) >= MAX_SOCKETS_PER_USER) return refuse(connection, 429);

    server.handleUpgrade(request, connection, head, (socket) => {
      // ws closes the socket itself after a bad frame, but throws unless someone listens.
      socket.on("error", noop);
      hub.add(socket, userId, poolIds);
      limitLifetime(socket, { expiresAt, isValid: checkerOf(token) });
    });
  }

  httpServer.on("upgrade", (request, connection, head) => {
    connection.on("error", noop);
    admit(request, connection, head).catch((err: unknown) => {
      if (err instanceof Refusal) return refuse(connection, 401);
      context.log.error({ err }, "could not admit a socket");
      refuse(connection, 503);
    });
  });

  return {
    async stop() {
      await listener.stop();
      dropAll();
      await promisify(server.close.bind(server))();
    },
  };
}
