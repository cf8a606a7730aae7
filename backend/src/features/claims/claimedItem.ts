import type { Transaction } from "../../shared/context";
import { packed } from "../../shared/database/rows";
import { Refusal } from "../../shared/refusal";
import { photoIdsIn } from "../photos/attach";
import { IS_NEW_PHOTO } from "../photos/jobs";
import { PAID_MEMBER_IDS } from "./seats";

/** An item, with all else that has to be read before a claim on it can be heard. */
export interface ClaimedItem {
  id: string;
  name: string;
  declaredValue: number;
  coveredFrom: Date | null;
  ownerName: string;
  hasClaims: boolean;
  paidMemberIds: string[];
  /** Those of the claim's photos that the owner has only just uploaded. */
  newPhotoIds: string[];
}

const COLUMNS = packed("id, name, declared_value", {
  owner_name: "(SELECT display_name FROM users WHERE id = $2)",
  has_claims: "EXISTS (SELECT FROM claims WHERE item_id = $3)",
  paid_member_ids: PAID_MEMBER_IDS,
  new_photo_ids: `ARRAY(
    SELECT id FROM photos WHERE id = ANY($4) AND owner_id = $2 AND ${IS_NEW_PHOTO})`,
});

const OWN_ITEM = `
  SELECT ${COLUMNS}, covered_from FROM items WHERE pool_id = $1 AND owner_id = $2 AND id = $3`;

export const findClaimedItem = (
  tx: Transaction,
  poolId: string,
  userId: string,
  { itemId, photoUrls }: { itemId: string; photoUrls: string[] },
) => tx.first<ClaimedItem>(OWN_ITEM, [poolId, userId, itemId, photoIdsIn(photoUrls)]);

export function requireCovered(
  item: ClaimedItem | undefined,
): asserts item is ClaimedItem & { coveredFrom: Date } {
  if (!item) throw new Refusal("not_the_claimant", { field: "itemId" });
  if (!item.coveredFrom) throw new Refusal("item_not_covered", { field: "itemId" });
}
