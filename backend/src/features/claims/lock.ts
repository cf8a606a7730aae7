import type { Transaction } from "../../shared/context";
import { packed } from "../../shared/database/rows";
import { Refusal } from "../../shared/refusal";
import { lockAndRead } from "../poolAccess/lock";
import type { HeldClaim } from "./answer";
import { CLAIM_COLUMNS } from "./claimRow";
import { SEATS, type Seat } from "./seats";
import { FILED_PHOTO_IDS } from "./view";

const DETAILS = packed("c.incident_date, c.type, c.description", {
  item_name: "(SELECT name FROM items WHERE id = c.item_id)",
  claimant_name: "(SELECT display_name FROM users WHERE id = c.claimant_id)",
  photo_ids: FILED_PHOTO_IDS,
  seats: SEATS,
});

const ONE_CLAIM = `SELECT ${CLAIM_COLUMNS}, ${DETAILS} FROM claims c WHERE c.id = $1`;

/** Locks the claim's pool, and reads the claim as it stands once all that was due has run. */
export async function lockClaimAsMember(tx: Transaction, id: string, userId: string) {
  const [pool, claim] = await lockAndRead(tx, { by: "claim", id, userId }, () =>
    tx.first<HeldClaim & { seats: Seat[] }>(ONE_CLAIM, [id]),
  );
  if (!claim) throw new Refusal("access_denied");
  return { pool, claim, seats: claim.seats };
}

export async function lockOwnClaim(tx: Transaction, claimId: string, userId: string) {
  const locked = await lockClaimAsMember(tx, claimId, userId);
  if (locked.claim.claimantId !== userId) throw new Refusal("not_the_claimant");
  return locked;
}
