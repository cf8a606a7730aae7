import type { NewClaim } from "@rainpot/contract";
import { claimRoom, MAX_CLAIMS_PER_ITEM, takesClaims, whyNoClaims } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { attachPhotos, newPhotoIds } from "../photos/attach";
import { lockAndRead } from "../poolAccess/lock";
import { checkIncidentDate, checkSharedDay, findOwnItem, requireCovered } from "./admission";
import { benchAfter } from "./bench";
import { claimsOfItem } from "./claimRow";
import { openHearing } from "./hearing";
import { paidMemberIds } from "./seats";

export async function fileClaim(tx: Transaction, poolId: string, userId: string, input: NewClaim) {
  const [pool, [ownItem, history, paidIds, newIds]] = await lockAndRead(
    tx,
    { by: "pool", id: poolId, userId },
    () =>
      Promise.all([
        findOwnItem(tx, poolId, input.itemId, userId),
        claimsOfItem(tx, input.itemId),
        paidMemberIds(tx, poolId),
        newPhotoIds(tx, userId, input.photoUrls),
      ]),
  );
  if (!takesClaims(pool, tx.now)) throw new Refusal(whyNoClaims(pool.status));
  const item = requireCovered(ownItem);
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

  const photoIds = await attachPhotos(tx, userId, input.photoUrls, newIds);
  const bench = await benchAfter(tx, history, null);
  const submission = { claimantId: userId, item, photoIds, ...input };
  return openHearing(tx, pool, submission, { paidMemberIds: paidIds, ...bench });
}
