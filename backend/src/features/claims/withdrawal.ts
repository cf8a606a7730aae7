import { isUndecided } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { lockOwnClaim } from "./lock";
import { aboutClaim } from "./news";
import { viewClaim } from "./queries";
import { releaseHold } from "./verdict";

export async function withdrawClaim(
  tx: Transaction,
  claimId: string,
  userId: string,
  reason: string,
) {
  const { pool, claim } = await lockOwnClaim(tx, claimId, userId);
  if (!isUndecided(claim.status)) throw new Refusal("claim_settled");
  await tx.run(
    "UPDATE claims SET status = 'withdrawn', decided_at = $2, withdrawal_reason = $3 WHERE id = $1",
    [claimId, tx.now, reason],
  );
  recordActivity(tx, { type: "claim_withdrawn", actorId: userId, ...aboutClaim(claim, {}) });
  await releaseHold(tx, pool, claim, "withdrawn");
  return viewClaim(tx, claimId, userId);
}
