import type { SocketEvent } from "@rainpot/contract";
import { chunk } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { CHANNEL, packNotices, type Notice } from "./notices";

const RECIPIENTS_PER_NOTICE = 100;

const notify = (db: Queryable, notices: Notice[]) =>
  db.run("SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload", [
    CHANNEL,
    packNotices(notices),
  ]);

/** Once the transaction commits, sends the event to the pool's members, or only `to` these users. */
export function publish(tx: Transaction, event: SocketEvent, to?: string[]) {
  const audiences = to ? chunk(to, RECIPIENTS_PER_NOTICE) : [undefined];
  for (const audience of audiences) tx.collect(notify, { event, to: audience });
}

/** Once the transaction commits, closes the user's sockets on every server process. */
export function endSockets(tx: Transaction, userId: string) {
  tx.collect(notify, { signedOut: userId });
}
