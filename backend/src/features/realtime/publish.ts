import type { SocketEvent } from "@rainpot/contract";
import { chunk } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { CHANNEL, packNotices, type Notice } from "./notices";

const RECIPIENTS_PER_NOTICE = 100;
// JSON holds no line break, so one can part the payloads.
const NOTIFY = `SELECT pg_notify('${CHANNEL}', payload) FROM string_to_table($1, chr(10)) payload`;

const notify = (db: Queryable, notices: Notice[]) =>
  db.run(NOTIFY, [packNotices(notices).join("\n")]);

/** Once the transaction commits, sends the event to the pool's members, or only `to` these users. */
export function publish(tx: Transaction, event: SocketEvent, to?: string[]) {
  const audiences = to ? chunk(to, RECIPIENTS_PER_NOTICE) : [undefined];
  for (const audience of audiences) tx.collect(notify, { event, to: audience });
}

/** Once the transaction commits, closes the user's sockets on every server process. */
export function endSockets(tx: Transaction, userId: string) {
  tx.collect(notify, { signedOut: userId });
}
