import type { Invitation } from "@rainpot/contract/invites";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useJoinPoolMutation } from "../../../features/pools/api";
import { toApiError } from "../../../shared/api/apiError";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { space } from "../../../shared/theme/metrics";
import { useAppTheme } from "../../../shared/theme/theme";
import { ActionButton } from "../../../shared/ui/ActionButton";
import { Column } from "../../../shared/ui/Column";
import { usePagePadding } from "../../../shared/ui/usePagePadding";

/** Stays in view below the offer, which is several screens long. */
export function JoinBar({ invitation: { code, poolId } }: { invitation: Invitation }) {
  const { t } = useTranslation("pools");
  const { surface: backgroundColor, outlineVariant: borderColor } = useAppTheme().colors;
  const padding = usePagePadding();
  const navigation = useAppNavigation();
  const [joinPool] = useJoinPoolMutation();

  async function join() {
    await joinPool({ code })
      .unwrap()
      .catch((error: unknown) => {
        if (toApiError(error).code !== "already_member") throw error;
      });
    navigation.reset({
      index: 2,
      routes: [
        { name: "MyPools" },
        { name: "Pool", params: { poolId } },
        { name: "AddItem", params: { poolId } },
      ],
    });
  }

  return (
    <View style={[padding, styles.bar, { backgroundColor, borderColor }]}>
      <Column>
        <ActionButton icon="members" label={t("join.action")} onPress={join} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});
