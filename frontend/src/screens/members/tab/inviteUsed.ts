import type { Member } from "@rainpot/contract/members";
import { formatInviteCode } from "@rainpot/rules/invites";
import type { TFunction } from "i18next";

export function inviteUsed({ invite }: NonNullable<Member["details"]>, t: TFunction<"members">) {
  if (!invite) return t("details.noInvite");
  if (invite.personal) return t("details.mailed");
  return t("details.code", { code: formatInviteCode(invite.code) });
}
