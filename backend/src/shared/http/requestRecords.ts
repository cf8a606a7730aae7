import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Transaction } from "../context";
import { isViolation } from "../database/pipeline";
import type { Queryable, Values } from "../database/queries";
import { keyedHash } from "../keys";
import { Refusal } from "../refusal";

const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** What is derived from an Idempotency-Key. The key itself is never stored. */
export interface RequestKey {
  userId: string;
  keyHash: Buffer;
  requestHash: Buffer;
  cipherKey: Buffer;
}

export interface FirstAnswer {
  reply?: unknown;
  /** The change is committed, but what follows the commit has not given its reply yet. */
  isUnfinished?: boolean;
}

export const requestKey = (
  secret: string,
  userId: string,
  key: string,
  request: unknown,
): RequestKey => ({
  userId,
  keyHash: keyedHash(secret, "request key", key),
  requestHash: keyedHash(secret, "request", JSON.stringify([key, request])),
  cipherKey: keyedHash(secret, "stored reply", userId + key),
});

// Replies quote invite codes and other people's names, so only a repeat can open a stored one.
function seal({ cipherKey }: RequestKey, answer: FirstAnswer) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, cipherKey, iv);
  const json = JSON.stringify(answer);
  return Buffer.concat([iv, cipher.update(json), cipher.final(), cipher.getAuthTag()]);
}

function open({ cipherKey }: RequestKey, sealed: Buffer) {
  const decipher = createDecipheriv(CIPHER, cipherKey, sealed.subarray(0, IV_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const json = Buffer.concat([
    decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
  return JSON.parse(json.toString()) as FirstAnswer;
}

export async function findRecord(db: Queryable, key: RequestKey) {
  const record = await db.first<{ requestHash: Buffer; sealedReply: Buffer }>(
    "SELECT request_hash, sealed_reply FROM request_records WHERE user_id = $1 AND key_hash = $2",
    [key.userId, key.keyHash],
  );
  if (!record) return undefined;
  if (!record.requestHash.equals(key.requestHash)) throw new Refusal("idempotency_key_reused");
  return open(key, record.sealedReply);
}

/** False if the key has a record already. One that is being written is waited for. */
export async function addRecord(db: Queryable, key: RequestKey, answer: FirstAnswer = {}) {
  const added = await db.count(
    `INSERT INTO request_records (user_id, key_hash, request_hash, sealed_reply)
     SELECT id, $2, $3, $4 FROM users WHERE id = $1 AND deleted_at IS NULL
     ON CONFLICT DO NOTHING`,
    [key.userId, key.keyHash, key.requestHash, seal(key, answer)],
  );
  return added === 1;
}

const SIGNED_IN_USER = "SELECT user_id FROM sessions WHERE id = $1 AND ended_at IS NULL FOR SHARE";

const RECORD_WRITE = `
  INSERT INTO request_records (user_id, key_hash, request_hash, sealed_reply)
  VALUES ((${SIGNED_IN_USER}), $2, $3, $4)`;

const recordWrite = (db: Queryable, [values]: Values[]) => db.run(RECORD_WRITE, values);

/**
 * Holds the sign-in open until the commit and adds the record, if there is a key. The commit need
 * not wait for that, since the table refuses both an ended sign-in and a second record.
 */
export async function confirmWrite(
  tx: Transaction,
  sessionId: string,
  key: RequestKey | undefined,
  answer: FirstAnswer,
) {
  if (key) tx.collect(recordWrite, [sessionId, key.keyHash, key.requestHash, seal(key, answer)]);
  else if (!(await tx.count(SIGNED_IN_USER, [sessionId]))) throw new Refusal("not_signed_in");
}

export const isUnconfirmed = (error: unknown) =>
  isViolation(error) && error.table === "request_records";

export const replaceAnswer = (db: Queryable, key: RequestKey, answer: FirstAnswer) =>
  db.run("UPDATE request_records SET sealed_reply = $3 WHERE user_id = $1 AND key_hash = $2", [
    key.userId,
    key.keyHash,
    seal(key, answer),
  ]);
