import { appealChance, coverLeft, isUndecided } from "@rainpot/rules";
import { union } from "es-toolkit";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { attachPhotos } from "../photos/attach";
import { benchAfter } from "./bench";
import { findClaimedItem, requireCovered } from "./claimedItem";
import { claimsOfItem } from "./claimRow";
import { openHearing } from "./hearing";
import { lockOwnClaim } from "./lock";
import type { Submission } from "./newClaim";
import { FILED_PHOTO_IDS } from "./view";

const FIRST_SUBMISSION = `
  SELECT claimant_id, type, incident_date, description, police_reference, amount_requested,
         ${FILED_PHOTO_IDS} AS photo_ids
  FROM claims c WHERE id = $1`;

export async function appealClaim(
  tx: Transaction,
  claimId: string,
  userId: string,
  input: { reason: string; photoUrls: string[] },
) {
  const { pool, claim } = await lockOwnClaim(tx, claimId, userId);
  const { problem } = appealChance(claim, pool.endAt, tx.now);
  if (problem) throw new Refusal(problem);

  // Another claim on the item may have been filed, or even approved, since the denial.
  const history = await claimsOfItem(tx, claim.itemId);
  if (history.some(({ status }) => isUndecided(status))) throw new Refusal("claim_already_open");
  const item = await findClaimedItem(tx, pool.id, userId, { itemId: claim.itemId, ...input });
  requireCovered(item);
  const left = coverLeft(item, history);
  if (left === 0) {
    throw new Refusal("amount_above_cover", { params: { coverLeft: 0, currency: pool.currency } });
  }

  const first = await tx.one<Omit<Submission, "item">>(FIRST_SUBMISSION, [claimId]);
  const appeal = {
    ...first,
    item,
    amountRequested: Math.min(first.amountRequested, left),
    photoIds: union(
      first.photoIds,
      await attachPhotos(tx, userId, input.photoUrls, item.newPhotoIds),
    ),
    appealOf: claimId,
    appealReason: input.reason,
  };
  return openHearing(tx, pool, appeal, await benchAfter(tx, history, claimId));
}
