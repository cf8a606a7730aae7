import { ACCESS_TOKEN_MINUTES } from "@rainpot/contract/accounts";
import { CLOSE_TOKEN_ENDED, SOCKET_PATH, type SocketEvent } from "@rainpot/contract/realtime";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
const KEEP_ALIVE_MS = 30_000;
// A socket ends with its token, so the next one opens a minute before that and nothing is missed.
const HAND_OVER_MS = (ACCESS_TOKEN_MINUTES - 1) * 60_000;

interface Subscriber {
  serverUrl: string;
  /** Gives an access token other than the spent one. */
  getToken: (spent?: string) => Promise<string>;
  /** Events arrive from now on, but some may have been missed until now. */
  onListening: () => void;
  /** An event may come twice. */
  onEvent: (event: SocketEvent) => void;
}

/** The jitter keeps a restarted server's clients from all returning in the same instant. */
const waitAfter = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps a socket open until the returned function is called. */
export function stayConnected({ serverUrl, getToken, onListening, onEvent }: Subscriber) {
  const listening = new Set<WebSocket>();
  let newest: WebSocket | undefined;
  let nextConnection: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function connect(spent?: string) {
    newest = undefined;
    getToken(spent)
      .then(open)
      .catch(() => connectAfter(waitAfter(failures++), spent));
  }

  function connectAfter(wait: number, spent?: string) {
    clearTimeout(nextConnection);
    if (!stopped) nextConnection = setTimeout(() => connect(spent), wait);
  }

  function open(token: string) {
    if (stopped) return;
    const socket = new WebSocket(
      `${serverUrl.replace(/^http/, "ws")}${SOCKET_PATH}?token=${token}`,
    );
    newest = socket;
    socket.onopen = () => {
      if (listening.size === 0) onListening();
      listening.add(socket);
      failures = 0;
      connectAfter(HAND_OVER_MS, token);
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(String(data)) as SocketEvent);
    socket.onclose = ({ code }) => {
      const hadOpened = listening.delete(socket);
      // A refused handshake does not say why, so that may be the token too.
      const spent = !hadOpened || code === CLOSE_TOKEN_ENDED ? token : undefined;
      if (socket === newest) connectAfter(waitAfter(failures++), spent);
      // The socket that handed over may have been dead by then, as after a laptop's sleep.
      else if (!spent && !stopped && listening.size > 0) onListening();
    };
  }

  // Scripts cannot see the server's pings, so only sending reveals a connection that is dead.
  const keepAlive = setInterval(
    () => listening.forEach((socket) => socket.send("")),
    KEEP_ALIVE_MS,
  );
  connect();

  return () => {
    stopped = true;
    clearInterval(keepAlive);
    clearTimeout(nextConnection);
    new Set([...listening, newest]).forEach((socket) => socket?.close());
  };
}
