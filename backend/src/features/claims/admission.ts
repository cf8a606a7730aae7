import type { ErrorCode, MessageParams, NewClaim } from "@rainpot/contract";
import type { ClaimRoom } from "@rainpot/rules";
import type { Transaction } from "../../shared/context";
import { Refusal } from "../../shared/refusal";
import { lockUser } from "../accounts/lock";

export function checkIncidentDate(date: string, room: ClaimRoom) {
  const refusal = (code: ErrorCode, params?: MessageParams) =>
    new Refusal(code, { field: "incidentDate", params });

  if (!room.coverStarted || date < room.firstCoveredDate) {
    throw refusal("incident_before_cover", { date: room.firstCoveredDate });
  }
  if (date > room.lastCoveredDate) {
    throw refusal("incident_after_cover", { date: room.lastCoveredDate });
  }
  if (date > room.latestDate) throw refusal("incident_in_future");
  if (room.heardUntil && date <= room.heardUntil) {
    throw room.appealableClaimId
      ? refusal("incident_needs_appeal", { date: room.heardUntil, claimId: room.appealableClaimId })
      : refusal("incident_already_heard", { date: room.heardUntil });
  }
}

// The whole line of renewals counts, since a cancelled one may lie between two periods. An item is
// known again in the other period if it was carried over, or has its name or a photo.
const CLAIMED_IN_OTHER_PERIOD = `
  WITH RECURSIVE periods AS (
    SELECT p.id, p.renewal_of FROM items i JOIN pools p ON p.id = i.pool_id WHERE i.id = $1
    UNION
    SELECT p.id, p.renewal_of
    FROM periods JOIN pools p ON p.id = periods.renewal_of OR p.renewal_of = periods.id)
  SELECT FROM items i
  JOIN claims c ON c.claimant_id = i.owner_id AND c.incident_date = $2 AND c.pool_id <> i.pool_id
  JOIN periods ON periods.id = c.pool_id
  JOIN items twin ON twin.id = c.item_id
  WHERE i.id = $1 AND (c.status <> 'withdrawn' OR c.bars_refiling)
    AND (twin.id = i.carried_from_id OR twin.carried_from_id = i.id
         OR lower(twin.name) = lower(i.name) OR twin.photo_ids && i.photo_ids)`;

/** A renewal starts on the day its predecessor ends, so both cover that day. Only one pays. */
export async function checkSharedDay(
  tx: Transaction,
  userId: string,
  { itemId, incidentDate: date }: NewClaim,
  room: ClaimRoom,
) {
  if (date !== room.firstCoveredDate && date !== room.lastCoveredDate) return;
  // The other period has a lock of its own, so it is on the claimant that the two claims take turns.
  await lockUser(tx, userId);
  if (await tx.first(CLAIMED_IN_OTHER_PERIOD, [itemId, date])) {
    throw new Refusal("claimed_in_other_period", { field: "incidentDate" });
  }
}
