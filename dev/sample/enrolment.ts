import { addItem } from "../../backend/src/features/items/service";
import { followCharge } from "../../backend/src/features/payments/follow";
import { pay } from "../../backend/src/features/payments/service";
import type { Context } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";
import { takePhoto } from "./pictures/photos";
import type { Thing } from "./things";

export interface Member {
  poolId: string;
  userId: string;
  /** The order of joining, from 0 for the organizer. */
  place: number;
}

export async function register(context: Context, member: Member, { subject, ...item }: Thing) {
  const { poolId, userId, place: variant } = member;
  const photo = await takePhoto(context, userId, { subject, variant });
  await inTransaction(context, (tx) =>
    addItem(tx, userId, poolId, { ...item, photoUrls: [photo] }),
  );
}

export async function payUp(context: Context, { poolId, userId }: Member) {
  const charges = await inTransaction(context, async (tx) => {
    await pay(tx, userId, poolId);
    // Their charges in other pools are on those pools' clocks.
    return tx.rows<{ id: string }>(
      "SELECT id FROM charges WHERE pool_id = $1 AND user_id = $2 AND status = 'pending'",
      [poolId, userId],
    );
  });
  for (const { id } of charges) await followCharge(context, id);
}
