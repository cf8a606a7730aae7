import { MAX_TARGET_MEMBERS, memberGoal } from "@rainpot/rules";
import { joinPool } from "../../backend/src/features/invites/joining";
import { createInvite } from "../../backend/src/features/invites/service";
import { runDueSteps } from "../../backend/src/features/poolAccess/read";
import { inTransaction } from "../../backend/src/shared/transaction";
import { ControlRefusal } from "../controlRefusal";
import type { StandInServer } from "../standInServer";
import { payUp, register } from "./enrolment";
import { createPeople, IS_SAMPLE_PERSON } from "./people";
import { thingFor } from "./things";

interface Recruit {
  userId: string;
  email: string;
  hasJoined: boolean;
  hasItem: boolean;
}

const UNPAID_SAMPLE_PEOPLE = `
  SELECT u.id AS user_id, u.email, m.id IS NOT NULL AS has_joined,
         coalesce(m.premium_due > 0, false) AS has_item
  FROM users u LEFT JOIN memberships m ON m.user_id = u.id AND m.pool_id = $1
  WHERE ${IS_SAMPLE_PERSON} AND m.payment_status IS DISTINCT FROM 'paid'
  ORDER BY m.join_order, u.created_at LIMIT $2`;

/** Those who are in the pool already come first, as in a renewal. */
async function recruit(server: StandInServer, poolId: string, seats: number) {
  const find = () => server.db.rows<Recruit>(UNPAID_SAMPLE_PEOPLE, [poolId, seats]);
  await createPeople(server, seats - (await find()).length);
  return find();
}

/** Has sample people join and pay until only `seatsLeft` are missing. Gives how many did. */
export async function fillPool(server: StandInServer, poolId: string, seatsLeft: number) {
  const { context } = server;
  const pool = await runDueSteps(context, poolId);
  const seats = memberGoal(pool) - pool.paidMembers - seatsLeft;
  if (pool.status !== "forming" || seats <= 0) {
    throw new ControlRefusal("no_seats", "This pool has no seats to fill.");
  }
  if (seats > MAX_TARGET_MEMBERS) {
    throw new ControlRefusal("too_many_seats", `At most ${MAX_TARGET_MEMBERS} seats are filled.`);
  }

  const recruits = await recruit(server, poolId, seats);
  const { code } = await inTransaction(context, (tx) =>
    createInvite(tx, poolId, pool.organizerId, { uses: seats }),
  );
  for (const [index, { userId, email, hasJoined, hasItem }] of recruits.entries()) {
    const member = { poolId, userId, place: pool.paidMembers + index };
    // The bank may have been told to refuse everyone.
    await server.payments.setOutcome("active", email);
    if (!hasJoined) await inTransaction(context, (tx) => joinPool(tx, code, userId));
    if (!hasItem) await register(context, member, thingFor(pool, member.place));
    await payUp(context, member);
  }
  return seats;
}
