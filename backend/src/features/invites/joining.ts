import { premiumFor } from "@rainpot/rules";
import { pick } from "es-toolkit";
import type { Context, Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { outlookForJoiner } from "../outlook/queries";
import { isDue } from "../poolAccess/due";
import { lockPool } from "../poolAccess/lock";
import { loadPool } from "../poolAccess/poolRow";
import { runDueSteps } from "../poolAccess/read";
import { addMembers, getMembership } from "../pools/membership";
import { toPoolOffer } from "../pools/queries";
import { loadPoolTexts } from "../pools/service";
import { checkAdmission, findInvite, type InviteHolder } from "./admission";

async function openInvite(context: Context, typedCode: string, holder: InviteHolder) {
  const { db, clock } = context;
  const { id, code, poolId } = await findInvite(context, db, typedCode, holder);
  const stored = await loadPool(db, poolId);
  const pool = isDue(stored, clock.now()) ? await runDueSteps(context, poolId) : stored;
  const admission = await checkAdmission(db, pool, id, holder, clock.now());
  return { code, pool, admission, premiumAtCap: premiumFor(pool.coverCap, pool) };
}

export async function previewInvite(context: Context, typedCode: string, network: string) {
  const { pool, premiumAtCap } = await openInvite(context, typedCode, { userId: null, network });
  return {
    ...pick(pool, ["name", "category", "coverCap", "currency", "periodMonths"]),
    premiumAtCap,
  };
}

export async function getInvitation(context: Context, typedCode: string, userId: string) {
  const { code, pool, admission, premiumAtCap } = await openInvite(context, typedCode, { userId });
  const { description, terms } = await loadPoolTexts(context.db, pool.id);
  return {
    ...toPoolOffer({ ...pool, description }),
    code,
    poolId: pool.id,
    alreadyMember: admission.alreadyMember,
    organizerName: admission.organizerName,
    terms,
    premiumAtCap,
    outlook: await outlookForJoiner(context, pool.id),
  };
}

/** Whoever came in by another code no longer needs the one that was mailed to them. */
async function useUpInvite(
  tx: Transaction,
  invite: { id: string; poolId: string },
  userId: string,
) {
  await tx.run("UPDATE invites SET uses_left = uses_left - 1, email = NULL WHERE id = $1", [
    invite.id,
  ]);
  await tx.run(
    `UPDATE invites SET revoked_at = $3, email = NULL
     WHERE pool_id = $1 AND email = (SELECT email FROM users WHERE id = $2)`,
    [invite.poolId, userId, tx.now],
  );
}

export async function joinPool(tx: Transaction, typedCode: string, userId: string) {
  const invite = await findInvite(tx.context, tx, typedCode, { userId });
  const { poolId } = invite;
  const pool = await lockPool(tx, poolId);
  const { alreadyMember } = await checkAdmission(tx, pool, invite.id, { userId }, tx.now);
  if (alreadyMember) throw new Refusal("already_member", { params: { poolId } });

  await useUpInvite(tx, invite, userId);
  await addMembers(tx, poolId, [userId], invite.id);
  recordActivity(tx, { type: "member_joined", poolId, actorId: userId });
  return getMembership(tx, poolId, userId);
}
