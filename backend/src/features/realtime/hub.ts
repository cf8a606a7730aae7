import { CLOSE_TOKEN_ENDED, type SocketEvent } from "@rainpot/contract";
import type { WebSocket } from "ws";
import { Groups } from "./groups";
import type { Notice } from "./notices";

const MAX_UNSENT_BYTES = 256 * 1024;

/** Knows which of this process's sockets belong to which user and pool. */
export class Hub {
  private readonly socketsOfUser = new Groups<string, WebSocket>();
  private readonly socketsOfPool = new Groups<string, WebSocket>();
  private readonly poolsOfSocket = new Groups<WebSocket, string>();
  private readonly movesWhileReading = new Groups<string, Map<string, boolean>>();

  countSockets(userId: string) {
    return this.socketsOfUser.get(userId).size;
  }

  /** What `read` finds, corrected by the joins and departures announced while it ran. */
  async currentPools(userId: string, read: () => Promise<string[]>) {
    const moves = new Map<string, boolean>();
    this.movesWhileReading.add(userId, moves);
    const found = await read().finally(() => this.movesWhileReading.delete(userId, moves));
    return [...found, ...moves.keys()].filter((poolId) => moves.get(poolId) ?? true);
  }

  add(socket: WebSocket, userId: string, poolIds: string[]) {
    this.socketsOfUser.add(userId, socket);
    for (const poolId of poolIds) this.follow(socket, poolId);
    socket.once("close", () => {
      this.socketsOfUser.delete(userId, socket);
      for (const poolId of this.poolsOfSocket.get(socket)) this.unfollow(socket, poolId);
    });
  }

  deliver(notice: Notice) {
    if ("signedOut" in notice) {
      this.socketsOfUser.get(notice.signedOut).forEach((socket) => socket.close(CLOSE_TOKEN_ENDED));
      return;
    }
    // In this order, people hear of their own arrival and of their own departure.
    const { event, to } = notice;
    if (event.type === "member.joined") this.move(event.userId, event.poolId, true);
    const named = to?.flatMap((userId) => [...this.socketsOfUser.get(userId)]);
    broadcast(event, named ?? this.socketsOfPool.get(event.poolId));
    if (event.type === "member.left") this.move(event.userId, event.poolId, false);
  }

  private move(userId: string, poolId: string, isMember: boolean) {
    for (const moves of this.movesWhileReading.get(userId)) moves.set(poolId, isMember);
    for (const socket of this.socketsOfUser.get(userId)) {
      if (isMember) this.follow(socket, poolId);
      else this.unfollow(socket, poolId);
    }
  }

  private follow(socket: WebSocket, poolId: string) {
    this.socketsOfPool.add(poolId, socket);
    this.poolsOfSocket.add(socket, poolId);
  }

  private unfollow(socket: WebSocket, poolId: string) {
    this.socketsOfPool.delete(poolId, socket);
    this.poolsOfSocket.delete(socket, poolId);
  }
}

/** A client that has stopped reading is dropped; it reads the data afresh when it comes back. */
function broadcast(event: SocketEvent, sockets: Iterable<WebSocket>) {
  let message: Buffer | undefined;
  for (const socket of sockets) {
    message ??= Buffer.from(JSON.stringify(event));
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(message, { binary: false });
  }
}
