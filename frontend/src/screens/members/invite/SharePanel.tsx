import type { Invite } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { formatInviteCode } from "@rainpot/rules/invites";
import { memberGoal } from "@rainpot/rules/lifecycle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type Svg from "react-native-svg";
import { INVITE_CARD, pictureOf } from "../../../features/invites/invitePicture";
import { useInviteSharing } from "../../../features/invites/useInviteSharing";
import { shareFile } from "../../../shared/platform/shareFile";
import { space } from "../../../shared/theme/metrics";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { ButtonRow } from "../../../shared/ui/ButtonRow";
import { Card } from "../../../shared/ui/Card";
import { lazyPart } from "../../../shared/ui/lazyPart";
import { Muted } from "../../../shared/ui/Muted";
import { Stack } from "../../../shared/ui/Stack";

// The QR library is large, and few members ever open this screen.
const InviteCard = lazyPart(() => import("../../../features/invites/InviteCard"));

const PICTURE_BUTTON = Platform.select({
  web: { icon: "download", label: "share.download" },
  default: { icon: "gallery", label: "share.picture" },
} as const);

export function SharePanel({ pool, invite }: { pool: Pool; invite: Invite }) {
  const { t } = useTranslation("invites");
  const { shareLink, copyLink, copyCode } = useInviteSharing(invite);
  const [card, setCard] = useState<Svg | null>(null);

  async function sharePicture() {
    if (!card) return;
    const name = `${t("card.fileName", { code: formatInviteCode(invite.code) })}.png`;
    await shareFile({ name, mimeType: "image/png", bytes: await pictureOf(card) });
  }

  return (
    <Card>
      <View style={styles.panel}>
        <View style={styles.card}>
          <InviteCard ref={setCard} poolName={pool.name} invite={invite} />
        </View>
        <Stack style={styles.ways}>
          <Stack gap={space.sm}>
            <ActionButton
              icon="share"
              label={t("share.link")}
              onPress={() => shareLink(pool.name)}
              worksOffline
            />
            <ActionButton
              kind="secondary"
              icon={PICTURE_BUTTON.icon}
              label={t(PICTURE_BUTTON.label)}
              disabled={!card}
              onPress={sharePicture}
              worksOffline
            />
            <ButtonRow>
              <ActionButton
                kind="outlined"
                icon="link"
                label={t("share.copyLink")}
                onPress={copyLink}
                worksOffline
              />
              <ActionButton
                kind="outlined"
                icon="copy"
                label={t("share.copyCode")}
                onPress={copyCode}
                worksOffline
              />
            </ButtonRow>
          </Stack>
          <Text variant="titleSmall" selectable>
            {invite.url}
          </Text>
          <Muted>
            {t("share.limits", {
              count: invite.usesLeft,
              expiresAt: invite.expiresAt,
              timeZone: pool.timeZone,
            })}{" "}
            {t("share.closing", { goal: memberGoal(pool) })}
          </Muted>
          <Muted>{t("share.caution")}</Muted>
        </Stack>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.xl,
    rowGap: space.lg,
  },
  card: {
    width: "100%",
    maxWidth: INVITE_CARD.width,
    aspectRatio: INVITE_CARD.width / INVITE_CARD.height,
  },
  ways: { flexGrow: 1, flexShrink: 1, flexBasis: INVITE_CARD.width },
});
