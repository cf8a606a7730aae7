import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockAndRead } from "../poolAccess/lock";
import { CLAIM_COLUMNS, type ClaimRow } from "./claimRow";
import { SEATS, type Seat } from "./seats";

const ONE_CLAIM = `SELECT ${CLAIM_COLUMNS}, ${SEATS} AS seats FROM claims c WHERE c.id = $1`;

/** Locks the claim's pool, and reads the claim as it stands once all that was due has run. */
export async function lockClaimAsMember(tx: Transaction, id: string, userId: string) {
  const [pool, claim] = await lockAndRead(tx, { by: "claim", id, userId }, () =>
    tx.first<ClaimRow & { seats: Seat[] }>(ONE_CLAIM, [id]),
  );
  if (!claim) throw new Refusal("access_denied");
  return { pool, claim, seats: claim.seats };
}

export async function lockOwnClaim(tx: Transaction, claimId: string, userId: string) {
  const locked = await lockClaimAsMember(tx, claimId, userId);
  if (locked.claim.claimantId !== userId) throw new Refusal("not_the_claimant");
  return locked;
}
