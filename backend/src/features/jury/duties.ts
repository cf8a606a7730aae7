import { z } from "zod";
import type { Context } from "../../shared/context";
import { PAGE_SIZE, readCursor, toPage } from "../../shared/database/paging";
import { presentClaim, VIEW_COLUMNS, VIEW_SOURCE, type ClaimViewRow } from "../claims/view";
import { readCaughtUp } from "../poolAccess/read";

// Waiting for this juror, then waiting for others, each by deadline; then decided, latest first.
const DUTIES = `
  SELECT ${VIEW_COLUMNS}, place.section, place.moment
  FROM ${VIEW_SOURCE},
  LATERAL (
    SELECT CASE WHEN c.status = 'in_review' AND seat.decision IS NULL THEN 0
                WHEN c.decided_at IS NULL THEN 1 ELSE 2 END AS section,
           (1000 * coalesce(-extract(epoch FROM c.decided_at),
                            extract(epoch FROM c.vote_deadline)))::bigint AS moment
  ) place
  WHERE seat.juror_id = $1
    AND ($2::int IS NULL OR (place.section, place.moment, c.id) > ($2, $3, $4))
  ORDER BY place.section, place.moment, c.id
  LIMIT ${PAGE_SIZE + 1}`;

type DutyRow = ClaimViewRow & { section: number; moment: number };

const sortKey = z.tuple([z.int32(), z.int(), z.uuid()]);

export async function listJuryDuties(context: Context, userId: string, cursor?: string) {
  const after = readCursor(cursor, sortKey) ?? [null, null, null];
  const rows = await readCaughtUp(context, () =>
    context.db.rows<DutyRow>(DUTIES, [userId, ...after]),
  );
  const page = toPage(rows, (row) => [row.section, row.moment, row.stored.id]);
  return { ...page, items: page.items.map((row) => presentClaim(context.settings, row)) };
}
