import { CLOSE_TOKEN_ENDED } from "@rainpot/contract";
import type { WebSocket } from "ws";

export const HEARTBEAT_MS = 30_000;

interface Token {
  expiresAt: Date;
  isValid: () => Promise<boolean>;
}

/** Ends the socket when its token expires or is revoked, or when a ping goes unanswered. */
export function limitLifetime(socket: WebSocket, token: Token) {
  const endWithToken = () => socket.close(CLOSE_TOKEN_ENDED);
  let answered = true;

  async function beat() {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    if (!(await token.isValid())) endWithToken();
  }

  const heartbeat = setInterval(() => void beat(), HEARTBEAT_MS);
  const expiry = setTimeout(endWithToken, token.expiresAt.getTime() - Date.now());
  socket.on("pong", () => (answered = true));
  socket.once("close", () => {
    clearInterval(heartbeat);
    clearTimeout(expiry);
  });
}
