import { z } from "zod";
import { calendarDate, id, money, timestamp } from "../core";
import { coverTerms } from "../pools";

const claimableItem = z.object({
  id,
  name: z.string(),
  photoUrls: z.array(z.string()),
  declaredValue: money,
  coverLeft: money,
  coveredFrom: timestamp,
  earliestDate: calendarDate,
  latestDate: calendarDate,
  /** Why no claim can be filed on it now. "already_heard": earlier claims rule out every date. */
  obstacle: z
    .enum(["claim_open", "cover_not_started", "cover_used_up", "already_heard"])
    .nullable(),
  openClaimId: id.nullable(),
  /** A denied claim on it that can still be appealed. */
  appealableClaimId: id.nullable(),
});
export type ClaimableItem = z.input<typeof claimableItem>;

/** All that the claim form needs beforehand. */
export const claimOptions = z.object({
  poolName: z.string(),
  currency: z.string(),
  terms: coverTerms,
  /** Why the pool takes no claims now. There are no items then. */
  obstacle: z.enum(["claims_not_open", "claims_closed"]).nullable(),
  /** The caller's paid items. */
  items: z.array(claimableItem),
});
export type ClaimOptions = z.input<typeof claimOptions>;
