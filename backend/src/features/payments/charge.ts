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

const PENDING_CHARGES = `
  SELECT c.id, c.pool_id, c.user_id, c.membership_id, c.amount, p.currency,
         c.begun_while_forming, c.mandate_id, c.provider_id, c.created_at
  FROM charges c JOIN pools p ON p.id = c.pool_id
  WHERE c.status = 'pending'`;

export const findPendingCharge = (db: Queryable, chargeId: string) =>
  db.first<Charge>(`${PENDING_CHARGES} AND c.id = $1`, [chargeId]);

export const pendingChargesOf = (db: Queryable, userId: string) =>
  db.rows<Charge>(`${PENDING_CHARGES} AND c.user_id = $1 ORDER BY c.created_at DESC`, [userId]);
