import type { memberQuery } from "@rainpot/contract";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { isoInstant, objectOf } from "../../shared/database/json";
import { pageReply, readCursor, serialKey } from "../../shared/database/paging";
import { pageForMember, readPageAsMember } from "../poolAccess/read";
import { CHARGE_PENDING, MEMBER_ROLE } from "../pools/membership";

const MEMBERS_PER_PAGE = 50;

/** A `MemberStage`, from `memberships m`. */
export const MEMBER_STAGE = `
  CASE WHEN m.payment_status = 'pending' AND NOT ${CHARGE_PENDING} THEN 'joined'
       ELSE m.payment_status END`;

const withoutCaseOrAccents = (text: string) =>
  `lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;

const MEMBER = objectOf(`
    m.user_id AS "userId", u.display_name AS "displayName",
    ${MEMBER_ROLE} AS role, m.payment_status AS "paymentStatus",
    ${isoInstant("m.joined_at")} AS "joinedAt",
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
    ) END AS details`);

const MEMBERS = `
  SELECT m.join_order AS sort_key, ${MEMBER} AS item
  FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.pool_id = p.id AND m.join_order > $3
    AND ($4 = '' OR strpos(${withoutCaseOrAccents("u.display_name")}, ${withoutCaseOrAccents("$4")}) > 0)
    AND ($5::text IS NULL OR ${MEMBER_STAGE} = $5)
  ORDER BY m.join_order`;

const MEMBER_PAGE = pageForMember(MEMBERS, MEMBERS_PER_PAGE);

export async function listMembers(
  context: Context,
  poolId: string,
  userId: string,
  { cursor, search = "", stage }: z.output<typeof memberQuery>,
) {
  const after = readCursor(cursor, serialKey) ?? 0;
  const values = [poolId, userId, after, search, stage];
  return pageReply(await readPageAsMember(context, MEMBER_PAGE, values));
}
