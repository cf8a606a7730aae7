import type { NewClaim } from "@rainpot/contract";
import { claimRoom, MAX_CLAIMS_PER_ITEM, takesClaims, whyNoClaims } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { attachPhotos } from "../photos/attach";
import { lockAndRead } from "../poolAccess/lock";
import { checkIncidentDate, checkSharedDay } from "./admission";
import { benchAfter } from "./bench";
import { findClaimedItem, requireCovered } from "./claimedItem";
import { claimsOfItem } from "./claimRow";
import { openHearing } from "./hearing";

export async function fileClaim(tx: Transaction, poolId: string, userId: string, input: NewClaim) {
  const [pool, item] = await lockAndRead(tx, { by: "pool", id: poolId, userId }, () =>
    findClaimedItem(tx, poolId, userId, input),
  );
  if (!takesClaims(pool, tx.now)) throw new Refusal(whyNoClaims(pool.status));
  requireCovered(item);
  const history = item.hasClaims ? await claimsOfItem(tx, item.id) : [];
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

  const photoIds = await attachPhotos(tx, userId, input.photoUrls, item.newPhotoIds);
  const bench = await benchAfter(tx, history, null);
  const submission = { claimantId: userId, item, photoIds, ...input };
  return openHearing(tx, pool, submission, bench);
}
