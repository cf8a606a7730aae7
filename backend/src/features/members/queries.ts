import type { member, memberQuery } from "@rainpot/contract";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { readCursor, serialKey, toPage } from "../../shared/database/paging";
import { POOL_OF_MEMBER } from "../poolAccess/poolRow";
import { readCaughtUp, readPoolAsMember, type PoolStamp } from "../poolAccess/read";
import { CHARGE_PENDING, MEMBER_ROLE } from "../pools/membership";

const MEMBERS_PER_PAGE = 50;

type MemberRow = z.output<typeof member> & PoolStamp & { joinOrder: number };

/** A `MemberStage`, from `memberships m`. */
export const MEMBER_STAGE = `
  CASE WHEN m.payment_status = 'pending' AND NOT ${CHARGE_PENDING} THEN 'joined'
       ELSE m.payment_status END`;

const withoutCaseOrAccents = (text: string) =>
  `lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;

const MEMBERS = `
  SELECT m.join_order, m.user_id, u.display_name, ${MEMBER_ROLE} AS role,
    m.payment_status, m.joined_at,
    CASE WHEN p.organizer_id = $2 THEN json_build_object(
      'stage', ${MEMBER_STAGE},
      'emailVerified', u.email_verified_at IS NOT NULL,
      'premiumPaid', m.premium_paid,
      'declaredTotal', (
        SELECT coalesce(sum(declared_value), 0) FROM items
        WHERE pool_id = m.pool_id AND owner_id = m.user_id
          AND (paid_at IS NOT NULL OR m.premium_paid = 0)),
      'invite', (
        SELECT json_build_object('code', code, 'personal', personal, 'createdByName', display_name)
        FROM invites i JOIN users creator ON creator.id = i.created_by WHERE i.id = m.invite_id)
    ) END AS details
  FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.pool_id = p.id AND m.join_order > $3
    AND ($4 = '' OR strpos(${withoutCaseOrAccents("u.display_name")}, ${withoutCaseOrAccents("$4")}) > 0)
    AND ($5::text IS NULL OR ${MEMBER_STAGE} = $5)
  ORDER BY m.join_order LIMIT ${MEMBERS_PER_PAGE + 1}`;

const PAGE_FOR_MEMBER = `
  SELECT m.pool_id, p.next_due_at, page.* FROM ${POOL_OF_MEMBER}, LATERAL (${MEMBERS}) page
  ORDER BY page.join_order`;

export async function listMembers(
  context: Context,
  poolId: string,
  userId: string,
  { cursor, search = "", stage }: z.output<typeof memberQuery>,
) {
  const after = readCursor(cursor, serialKey) ?? 0;
  const rows = await readCaughtUp(context, () =>
    context.db.rows<MemberRow>(PAGE_FOR_MEMBER, [poolId, userId, after, search, stage]),
  );
  // No rows may mean no matches, or an outsider.
  if (rows.length === 0) await readPoolAsMember(context, poolId, userId);

  const page = toPage(rows, (row) => row.joinOrder, MEMBERS_PER_PAGE);
  return { ...page, items: page.items.map(({ poolId, nextDueAt, joinOrder, ...shown }) => shown) };
}
