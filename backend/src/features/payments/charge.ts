import { unindexed } from "../../shared/database/plans";
import type { Queryable } from "../../shared/database/queries";

export interface Charge {
  id: string;
  poolId: string;
  userId: string;
  membershipId: string;
  amount: number;
  currency: string;
  begunWhileForming: boolean;
  mandateId: string | null;
  providerId: string | null;
  createdAt: Date;
}

const CHARGES = `
  SELECT c.id, c.pool_id, c.user_id, c.membership_id, c.amount, p.currency,
         c.begun_while_forming, c.mandate_id, c.provider_id, c.created_at
  FROM charges c JOIN pools p ON p.id = c.pool_id`;

export const findPendingCharge = (db: Queryable, chargeId: string) =>
  db.first<Charge>(`${CHARGES} WHERE c.id = $1 AND ${unindexed("c.status")} = 'pending'`, [
    chargeId,
  ]);

export const pendingChargesOf = (db: Queryable, userId: string) =>
  db.rows<Charge>(
    `${CHARGES} WHERE c.user_id = $1 AND ${unindexed("c.status")} = 'pending'
     ORDER BY c.created_at DESC`,
    [userId],
  );
