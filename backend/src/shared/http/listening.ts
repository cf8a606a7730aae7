import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { SetupProblem } from "../setupProblem";

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;

/** Gives the port, which the system picks when asked for 0. */
export async function listen(
  server: Server,
  address: { port: number; host?: string },
  setting: string,
) {
  await once(server.listen(address), "listening").catch((cause: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      `Could not listen on port ${address.port} (${cause.code}). Set ${setting} to a free one.`,
    );
  });
  return (server.address() as AddressInfo).port;
}

/** Takes no new connections, and gives the requests under way some time to finish. */
export async function stopListening(server: Server) {
  const closeIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const closeAll = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), "close");
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}
