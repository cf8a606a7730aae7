import { useTranslation } from "react-i18next";
import { useSignOut } from "../../features/account/useSession";
import { useAppNavigation } from "../../shared/routes/navigation";
import { ActionButton } from "../../shared/ui/ActionButton";
import { Card } from "../../shared/ui/Card";
import { MenuRow } from "../../shared/ui/MenuRow";
import { useFeedback } from "../../shared/ui/feedback";

export function AccountCard() {
  const { t } = useTranslation("profile");
  const { confirm } = useFeedback();
  const { signOut, signOutEverywhere } = useSignOut();
  const navigation = useAppNavigation();

  const confirmSignOutEverywhere = () =>
    confirm({
      title: t("account.everywhereQuestion"),
      message: t("account.everywhereConsequence"),
      confirmLabel: t("account.everywhere"),
      onConfirm: signOutEverywhere,
    });

  return (
    <Card icon="lock" title={t("account.title")}>
      <MenuRow
        icon="key"
        title={t("password.title")}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <MenuRow icon="shield" title={t("account.everywhere")} onPress={confirmSignOutEverywhere} />
      <MenuRow
        icon="delete"
        tone="negative"
        title={t("deletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      <ActionButton
        kind="outlined"
        icon="signOut"
        label={t("account.signOut")}
        worksOffline
        onPress={signOut}
      />
    </Card>
  );
}
