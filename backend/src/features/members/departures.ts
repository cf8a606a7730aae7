import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { recordActivity } from "../activity/record";
import { revokeLinksOf } from "../invites/service";
import { recountPaidMembers } from "../pools/activation";
import { endMemberships, findMembership } from "../pools/membership";
import { lockPoolTo } from "../pools/powers";

export async function leavePool(tx: Transaction, poolId: string, userId: string) {
  await lockPoolTo(tx, "leave", poolId, userId);
  await endMemberships(tx, poolId, [userId], "left");
  await recountPaidMembers(tx, poolId);
  recordActivity(tx, { type: "member_left", poolId, actorId: userId });
}

export async function removeMember(
  tx: Transaction,
  poolId: string,
  userId: string,
  memberId: string,
) {
  await lockPoolTo(tx, "manageMembers", poolId, userId);
  const member = await findMembership(tx, poolId, memberId);
  if (!member) throw new Refusal("member_unknown");
  if (member.role === "organizer") throw new Refusal("organizer_cannot_leave");

  await endMemberships(tx, poolId, [memberId], "removed");
  await revokeLinksOf(tx, poolId, memberId);
  await recountPaidMembers(tx, poolId);
  recordActivity(tx, { type: "member_removed", poolId, actorId: userId, memberId });
  recordActivity(tx, { type: "you_were_removed", poolId, actorId: userId, to: [memberId] });
}
