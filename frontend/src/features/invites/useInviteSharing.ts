import type { Invite } from "@rainpot/contract/invites";
import { formatInviteCode } from "@rainpot/rules/invites";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useFeedback } from "../../shared/ui/feedback";

// A browser reports the closing of its share sheet as an error.
const wasDismissed = (error: unknown) => error instanceof Error && error.name === "AbortError";

export function useInviteSharing(invite: Invite) {
  const { t } = useTranslation("invites");
  const { toast } = useFeedback();
  const code = formatInviteCode(invite.code);

  async function copy(text: string, confirmation: string) {
    toast((await setStringAsync(text)) ? confirmation : t("share.notCopied"));
  }

  async function shareLink(poolName: string) {
    const message = t("share.message", { pool: poolName, url: invite.url, code });
    try {
      await Share.share({ title: poolName, message });
    } catch (error) {
      if (!wasDismissed(error)) await copy(message, t("share.messageCopied"));
    }
  }

  return {
    shareLink,
    copyLink: () => copy(invite.url, t("share.linkCopied")),
    copyCode: () => copy(code, t("share.codeCopied")),
  };
}
