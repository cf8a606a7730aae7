import type { RosterPreview } from "@rainpot/contract/invites";

export interface CheckedList extends RosterPreview {
  /** The file's name, or a word for pasted text. */
  source: string;
}

function verdictOn({ toInvite, alreadyMembers, alreadyInvited, invitesLeftToday }: RosterPreview) {
  if (toInvite.length > 0) return invitesLeftToday > 0 ? "toInvite" : "notToday";
  return alreadyMembers.length + alreadyInvited.length > 0 ? "nobodyNew" : "noAddresses";
}

/** Who can be mailed now, and who has to wait because of the daily limit. */
export const batchOf = (preview: RosterPreview) =>
  ({
    verdict: verdictOn(preview),
    now: preview.toInvite.slice(0, preview.invitesLeftToday),
    later: preview.toInvite.slice(preview.invitesLeftToday),
  }) as const;
