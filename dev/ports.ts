import { createServer } from "node:http";
import { listen, stopListening } from "../backend/src/shared/http/listening";

export const LOOPBACK = "127.0.0.1";

/** Picks a port, or checks the wanted one, before a server starts whose links must hold it. */
export async function freePort(wanted = 0, setting = "PORT") {
  const probe = createServer();
  const port = await listen(probe, { port: wanted, host: LOOPBACK }, setting);
  await stopListening(probe);
  return port;
}
