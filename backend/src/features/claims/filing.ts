import type { NewClaim } from "@rainpot/contract";
import { claimRoom, MAX_CLAIMS_PER_ITEM, takesClaims, whyNoClaims } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { attachPhotos } from "../photos/attach";
import { lockPoolAsMember } from "../poolAccess/lock";
import { checkIncidentDate, checkSharedDay, ownCoveredItem } from "./admission";
import { benchAfter } from "./bench";
import { claimsOfItem } from "./claimRow";
import { openHearing } from "./hearing";

export async function fileClaim(tx: Transaction, poolId: string, userId: string, input: NewClaim) {
  const pool = await lockPoolAsMember(tx, poolId, userId);
  if (!takesClaims(pool, tx.now)) throw new Refusal(whyNoClaims(pool.status));
  const item = await ownCoveredItem(tx, poolId, input.itemId, userId);
  const history = await claimsOfItem(tx, input.itemId);
  const room = claimRoom(item, history, pool, tx.now);

  if (room.openClaimId) throw new Refusal("claim_already_open", { field: "itemId" });
  if (history.length >= MAX_CLAIMS_PER_ITEM) {
    throw new Refusal("too_many_claims", { field: "itemId", params: { max: MAX_CLAIMS_PER_ITEM } });
  }
  checkIncidentDate(input.incidentDate, room);
  await checkSharedDay(tx, userId, input, room);
  if (input.amountRequested > room.coverLeft) {
    const params = { coverLeft: room.coverLeft, currency: pool.currency };
    throw new Refusal("amount_above_cover", { field: "amountRequested", params });
  }

  const photoIds = await attachPhotos(tx, userId, input.photoUrls);
  const bench = await benchAfter(tx, history, null);
  return openHearing(tx, pool, { ...input, claimantId: userId, photoIds }, bench);
}
