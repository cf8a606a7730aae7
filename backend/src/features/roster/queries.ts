import type { invitee, searchQuery } from "@rainpot/contract";
import { daysBefore, MAILED_INVITES_PER_DAY } from "@rainpot/rules";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { readCursor, serialKey, toPage } from "../../shared/database/paging";
import type { Queryable } from "../../shared/database/queries";
import { readPoolAsOrganizer } from "../poolAccess/read";
import { readSituation, requirePower } from "../pools/powers";
import { readCsvFile, readPastedList } from "./addressList";

const INVITEES_PER_PAGE = 50;

type Standing = "member" | "invited" | "new";

const STANDING_OF_ADDRESSES = `
  SELECT listed.email, CASE
    WHEN EXISTS (SELECT FROM users u JOIN memberships m ON m.user_id = u.id
                 WHERE u.email = listed.email AND m.pool_id = $1) THEN 'member'
    WHEN EXISTS (SELECT FROM invites WHERE email = listed.email AND pool_id = $1) THEN 'invited'
    ELSE 'new' END AS standing
  FROM unnest($2::text[]) WITH ORDINALITY AS listed (email, place)
  ORDER BY place`;

export async function sortAddresses(db: Queryable, poolId: string, addresses: string[]) {
  const rows = await db.rows<{ email: string; standing: Standing }>(STANDING_OF_ADDRESSES, [
    poolId,
    addresses,
  ]);
  const those = (standing: Standing) =>
    rows.filter((row) => row.standing === standing).map((row) => row.email);
  return {
    toInvite: those("new"),
    alreadyMembers: those("member"),
    alreadyInvited: those("invited"),
  };
}

export async function invitesLeftToday(db: Queryable, userId: string, now: Date) {
  const { mailed } = await db.one<{ mailed: number }>(
    "SELECT count(*) AS mailed FROM invites WHERE created_by = $1 AND created_at > $2 AND personal",
    [userId, daysBefore(now, 1)],
  );
  return MAILED_INVITES_PER_DAY - mailed;
}

export async function previewRoster(
  context: Context,
  poolId: string,
  userId: string,
  list: string | Buffer,
) {
  const { db, clock } = context;
  requirePower("manageMembers", await readSituation(context, poolId, userId), clock.now());
  const { addresses, ...rest } =
    typeof list === "string" ? readPastedList(list) : readCsvFile(list);
  return {
    ...(await sortAddresses(db, poolId, addresses)),
    ...rest,
    invitesLeftToday: await invitesLeftToday(db, userId, clock.now()),
  };
}

const INVITEES = `
  SELECT id AS invite_id, email, created_at AS invited_at, issue_order FROM invites
  WHERE pool_id = $1 AND personal AND issue_order > $2 AND strpos(email, lower($3)) > 0
  ORDER BY issue_order LIMIT ${INVITEES_PER_PAGE + 1}`;

type InviteeRow = z.output<typeof invitee> & { issueOrder: number };

export async function listInvitees(
  context: Context,
  poolId: string,
  userId: string,
  { cursor, search = "" }: z.output<typeof searchQuery>,
) {
  const pool = await readPoolAsOrganizer(context, poolId, userId);
  const after = readCursor(cursor, serialKey) ?? 0;
  if (pool.status !== "forming") return { items: [], nextCursor: null };

  const rows = await context.db.rows<InviteeRow>(INVITEES, [poolId, after, search]);
  const page = toPage(rows, (row) => row.issueOrder, INVITEES_PER_PAGE);
  return { ...page, items: page.items.map(({ issueOrder, ...shown }) => shown) };
}
