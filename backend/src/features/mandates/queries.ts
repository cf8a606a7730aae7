import type { Mandate, MandateStatus } from "@rainpot/contract";
import type { Queryable } from "../../shared/database/queries";

export async function getMandate(db: Queryable, userId: string): Promise<Mandate> {
  const latest = await db.first<{
    status: MandateStatus;
    approvalUrl: string | null;
    earlierInUse: boolean;
  }>(
    `SELECT m.status, m.approval_url,
            u.mandate_status = 'active' AND m.status <> 'active' AS earlier_in_use
     FROM mandates m JOIN users u ON u.id = m.user_id
     WHERE m.user_id = $1 ORDER BY m.created_at DESC LIMIT 1`,
    [userId],
  );
  return {
    mandateStatus: latest?.status ?? "none",
    approvalUrl: latest?.approvalUrl ?? undefined,
    earlierMandateInUse: latest?.earlierInUse ?? false,
  };
}

/** `activeId` is the provider's id of a mandate that can be charged now. */
export const mandateInUse = (db: Queryable, userId: string) =>
  db.one<{ status: MandateStatus; activeId: string | null }>(
    `SELECT mandate_status AS status,
            CASE WHEN mandate_status = 'active' THEN mandate_id END AS active_id
     FROM users WHERE id = $1`,
    [userId],
  );
