import type { PoolStatus } from "../lifecycle";

export const INVITE_STATES = [
  "open",
  "pool_started",
  "revoked",
  "expired",
  "pool_cancelled",
  "used_up",
] as const;
export type InviteState = (typeof INVITE_STATES)[number];

export interface InviteLimits {
  expiresAt: Date;
  usesLeft: number;
  revokedAt: Date | null;
}

export function inviteState(invite: InviteLimits, poolStatus: PoolStatus, now: Date): InviteState {
  if (poolStatus !== "forming" && poolStatus !== "cancelled") return "pool_started";
  if (invite.revokedAt) return "revoked";
  if (invite.expiresAt <= now) return "expired";
  if (poolStatus === "cancelled") return "pool_cancelled";
  return invite.usesLeft > 0 ? "open" : "used_up";
}
