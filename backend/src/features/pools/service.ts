import {
  suggestedTerms,
  type CoverTerms,
  type Language,
  type newPool,
  type poolChanges,
} from "@rainpot/contract";
import { formingDeadlineFrom } from "@rainpot/rules";
import { isEqual } from "es-toolkit";
import type { z } from "zod";
import type { Transaction } from "../../shared/context";
import type { Queryable } from "../../shared/database/queries";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { POOL_COLUMNS, type PoolRow } from "../poolAccess/poolRow";
import { todaysQuote } from "../quotes/lossRates";
import { publish } from "../realtime/publish";
import { scheduleNextStep } from "./activation";
import { addMembers } from "./membership";
import { lockPoolTo, requirePower } from "./powers";
import { getChangedPool } from "./queries";

type NewPool = z.output<typeof newPool>;
type Quote = Pick<PoolRow, "lossRatePpm" | "loadingPpm" | "minMembers">;

interface PoolPlan extends NewPool, Quote {
  terms: CoverTerms;
  renewalOf?: string;
  earliestStartAt?: Date | null;
}

export const loadPoolTexts = (db: Queryable, poolId: string) =>
  db.one<{ description: string; terms: CoverTerms }>(
    "SELECT description, terms FROM pools WHERE id = $1",
    [poolId],
  );

const amendTerms = (terms: CoverTerms, given: CoverTerms | string = terms) =>
  typeof given === "string" ? { ...terms, covered: given } : given;

/** Stores a forming pool, with its organizer as the first member. */
export async function openPool(tx: Transaction, organizerId: string, plan: PoolPlan) {
  const pool = await tx.one<PoolRow>(
    `INSERT INTO pools AS p (
       name, description, organizer_id, members_may_invite, category, cover_cap, currency,
       period_months, time_zone, terms, loss_rate_ppm, loading_ppm, min_members, target_members,
       created_at, forming_deadline, renewal_of, earliest_start_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     RETURNING ${POOL_COLUMNS}`,
    [
      plan.name,
      plan.description,
      organizerId,
      plan.membersMayInvite,
      plan.category,
      plan.coverCap,
      plan.currency,
      plan.periodMonths,
      plan.timeZone,
      plan.terms,
      plan.lossRatePpm,
      plan.loadingPpm,
      plan.minMembers,
      plan.targetMembers,
      tx.now,
      formingDeadlineFrom(tx.now),
      plan.renewalOf,
      plan.earliestStartAt,
    ],
  );
  await addMembers(tx, pool.id, [organizerId]);
  await scheduleNextStep(tx, pool);
  recordActivity(tx, { type: "pool_created", poolId: pool.id, actorId: organizerId });
  return pool;
}

export async function createPool(
  tx: Transaction,
  userId: string,
  input: NewPool,
  language: Language,
) {
  const quote = await todaysQuote(tx, input);
  const { minMembers } = quote;
  if ((input.targetMembers ?? Infinity) <= minMembers) {
    throw new Refusal("target_not_above_minimum", {
      field: "targetMembers",
      params: { minMembers },
    });
  }
  const terms = amendTerms(suggestedTerms(input.category, language), input.terms);
  const pool = await openPool(tx, userId, { ...input, ...quote, terms });
  return getChangedPool(tx, pool.id, userId);
}

export async function updatePool(
  tx: Transaction,
  poolId: string,
  userId: string,
  changes: z.output<typeof poolChanges>,
) {
  const pool = await lockPoolTo(tx, "edit", poolId, userId);
  const current = await loadPoolTexts(tx, poolId);
  const terms = amendTerms(current.terms, changes.terms);
  const termsChange = !isEqual(terms, current.terms);
  if (termsChange) requirePower("editTerms", pool, tx.now);

  await tx.run(
    `UPDATE pools
     SET name = coalesce($2, name), description = coalesce($3, description),
         members_may_invite = coalesce($4, members_may_invite), terms = $5
     WHERE id = $1`,
    [poolId, changes.name, changes.description, changes.membersMayInvite, terms],
  );
  recordActivity(tx, {
    type: termsChange ? "terms_edited" : "pool_edited",
    poolId,
    actorId: userId,
  });
  publish(tx, { type: "pool.changed", poolId });
  return getChangedPool(tx, poolId, userId);
}
