import type { Invite } from "@rainpot/contract/invites";
import { formatInviteCode } from "@rainpot/rules/invites";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { G, Rect, Text } from "react-native-svg";
import { radius } from "../../shared/theme/metrics";
import { themes } from "../../shared/theme/theme";
import { fitTitle } from "./fitTitle";
import { INVITE_CARD } from "./invitePicture";

// Scanners and printers need dark on light, whatever the app's theme.
const { colors } = themes.light;

const { width, height } = INVITE_CARD;
const CENTRE = width / 2;
const BAND_HEIGHT = 96;
const TITLE = { room: width - 24, baseline: 66 };
const QR_SIZE = 196;
const QR_MARGIN = 24;

interface Props {
  poolName: string;
  invite: Invite;
  ref: Ref<Svg>;
}

/** One drawing, so that what is shared as a picture is what the screen shows. */
export default function InviteCard({ poolName, invite, ref }: Props) {
  const { t } = useTranslation("invites");
  const code = formatInviteCode(invite.code);
  const { lines, fontSize } = fitTitle(poolName, TITLE.room);
  const lineHeight = 1.2 * fontSize;
  const firstBaseline = TITLE.baseline - ((lines.length - 1) * lineHeight) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t("card.label", { pool: poolName, code })}
      style={styles.card}
    >
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} fill={colors.surface} />
        <Rect width={width} height={BAND_HEIGHT} fill={colors.primary} />
        <G transform={`translate(${CENTRE - QR_SIZE / 2} ${BAND_HEIGHT + QR_MARGIN})`}>
          <QRCode value={invite.url} size={QR_SIZE} color={colors.onSurface} />
        </G>
        <G textAnchor="middle" fontFamily="Helvetica, Arial, sans-serif" fontSize={13}>
          <Text x={CENTRE} y={27} fill={colors.primaryContainer}>
            {t("card.lead")}
          </Text>
          {lines.map((line, place) => (
            <Text
              key={place}
              x={CENTRE}
              y={firstBaseline + place * lineHeight}
              fontSize={fontSize}
              fontWeight="bold"
              fill={colors.onPrimary}
            >
              {line}
            </Text>
          ))}
          <Text x={CENTRE} y={height - 52} fill={colors.onSurfaceVariant}>
            {t("card.instruction")}
          </Text>
          <Text x={CENTRE} y={height - 19} fontSize={30} fontWeight="bold" fill={colors.primary}>
            {code}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radius.control,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
  },
});
