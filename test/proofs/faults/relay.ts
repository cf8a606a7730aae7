import { once } from "node:events";
import { connect, createServer } from "node:net";
import { noop } from "es-toolkit";
import { LOOPBACK } from "../../../dev/ports";

const POSTGRES_PORT = 5432;

/** A line to the test's database or mail server that can be broken. Its `url` leads through it. */
export async function startRelay(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();

  const listener = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on("error", () => [near, far].forEach((end) => end.destroy()));
      socket.on("close", () => sockets.delete(socket));
    }
    near.pipe(far).pipe(near);
  });
  await once(listener.listen(0, LOOPBACK), "listening");
  const address = listener.address();

  return {
    url: Object.assign(new URL(targetUrl), { host: `${LOOPBACK}:${address.port}` }).href,
    /** Ends every connection, and refuses new ones until it is mended. */
    cut() {
      listener.close(noop);
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => once(listener.listen(address.port, LOOPBACK), "listening"),
    /** The open connections carry nothing more, and neither end is told. New ones work. */
    fallSilent() {
      sockets.forEach((socket) => socket.unpipe());
    },
  };
}
