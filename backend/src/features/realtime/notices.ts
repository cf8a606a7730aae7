import type { SocketEvent } from "@rainpot/contract";

export const CHANNEL = "rainpot_events";

/** What one server process tells all of them through PostgreSQL. */
export type Notice = { event: SocketEvent; to?: string[] } | { signedOut: string };

// NOTIFY refuses a payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;

/** Drops repeats, and packs the rest in order into as few payloads as hold them. */
export function packNotices(notices: Notice[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const json of new Set(notices.map((notice) => JSON.stringify(notice)))) {
    const size = Buffer.byteLength(json) + 1;
    if (size > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(json);
    room -= size;
  }
  return payloads.map((parts) => `[${parts.join(",")}]`);
}

export const unpackNotices = (payload: string) => JSON.parse(payload) as Notice[];
