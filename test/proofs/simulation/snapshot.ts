import { groupBy, mapValues, zipObject } from "es-toolkit";

// PostgreSQL adds the months here, so that the check shares no calendar code with the server.
// Around a change to summer time, only one of the two comparisons can hold.
const POOLS = `
  SELECT p.*, (end_at AT TIME ZONE time_zone = full_end OR end_at = full_end AT TIME ZONE time_zone)
           AS runs_full_period
  FROM pools p, LATERAL (
    SELECT start_at AT TIME ZONE time_zone + make_interval(months => period_months) AS full_end) f
  WHERE id = ANY($1) ORDER BY created_at`;

// Ids are random, so rows are ordered by what a seed decides.
const PARTS = {
  members: `SELECT m.*, u.deleted_at FROM memberships m JOIN users u ON u.id = user_id
            WHERE pool_id = ANY($1) ORDER BY join_order`,
  items: "SELECT * FROM items WHERE pool_id = ANY($1) ORDER BY name",
  charges: `SELECT id, pool_id, user_id, amount, status, provider_id, created_at
            FROM charges WHERE pool_id = ANY($1) ORDER BY created_at`,
  transfers: `SELECT t.* FROM transfers t
              LEFT JOIN ledger_entries e ON e.transfer_id = t.id AND e.to_account = 'in_flight'
              WHERE t.pool_id = ANY($1)
              ORDER BY e.position`,
  entries: `SELECT pool_id, from_account, to_account, sum(amount) AS amount
            FROM ledger_entries WHERE pool_id = ANY($1) GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
  claims: `SELECT c.*, ARRAY(
             SELECT json_build_object('userId', juror_id, 'decision', decision,
                                      'recused', recused_at IS NOT NULL)
             FROM jury_seats LEFT JOIN users u ON u.id = juror_id
             WHERE claim_id = c.id ORDER BY u.display_name, decision, recused_at) AS seats
           FROM claims c WHERE pool_id = ANY($1) ORDER BY position`,
};

/** The pools as they are stored, each with its rows. Unlike a request, this runs nothing overdue. */
export async function readPools(db, poolIds) {
  const [pools, ...rows] = await Promise.all(
    [POOLS, ...Object.values(PARTS)].map((sql) => db.rows(sql, [poolIds])),
  );
  const parts = zipObject(
    Object.keys(PARTS),
    rows.map((part) => groupBy(part, (row) => row.poolId)),
  );
  return pools.map((pool) => ({ ...pool, ...mapValues(parts, (part) => part[pool.id] ?? []) }));
}
