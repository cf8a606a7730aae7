import { CLOSE_TOKEN_ENDED, SOCKET_PATH, type SocketEvent } from "@rainpot/contract/realtime";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
const KEEP_ALIVE_MS = 30_000;

interface Subscriber {
  serverUrl: string;
  /** Gives an access token other than the refused one. */
  getToken: (refused?: string) => Promise<string>;
  /** Whatever was sent before this moment has been missed. */
  onOpen: () => void;
  onEvent: (event: SocketEvent) => void;
}

/** The jitter keeps a restarted server's clients from all returning in the same instant. */
const waitAfter = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps a socket open until the returned function is called. */
export function stayConnected({ serverUrl, getToken, onOpen, onEvent }: Subscriber) {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function connect(refused?: string) {
    getToken(refused)
      .then(open)
      .catch(() => connectLater(refused));
  }

  function connectLater(refused?: string) {
    if (!stopped) retry = setTimeout(() => connect(refused), waitAfter(failures++));
  }

  function open(token: string) {
    if (stopped) return;
    let keepAlive: ReturnType<typeof setInterval> | undefined;
    socket = new WebSocket(`${serverUrl.replace(/^http/, "ws")}${SOCKET_PATH}?token=${token}`);
    socket.onopen = () => {
      failures = 0;
      // Scripts cannot see the server's pings, so only sending reveals a connection that is dead.
      keepAlive = setInterval(() => socket?.send(""), KEEP_ALIVE_MS);
      onOpen();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(String(data)) as SocketEvent);
    socket.onclose = ({ code }) => {
      clearInterval(keepAlive);
      // A refused handshake does not say why, so that may be the token too.
      const neverOpened = keepAlive === undefined;
      connectLater(neverOpened || code === CLOSE_TOKEN_ENDED ? token : undefined);
    };
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    socket?.close();
  };
}
