import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { onAppUpdate } from "../shared/platform/appUpdate";
import { useAppTheme } from "../shared/theme/theme";
import { Button } from "../shared/ui/Button";
import { ButtonRow } from "../shared/ui/ButtonRow";
import { Column } from "../shared/ui/Column";
import { Notice } from "../shared/ui/Notice";

/** Updating reloads the page, so the user picks a moment when no form is half filled in. */
export function UpdateOffer() {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().colors.primaryContainer;
  const [update, setUpdate] = useState<{ apply: () => void }>();
  useEffect(() => onAppUpdate((apply) => setUpdate({ apply })), []);
  if (!update) return null;

  return (
    <SafeAreaView role="status" edges={["bottom"]} style={{ backgroundColor }}>
      <Column narrow>
        <Notice icon="refresh" message={t("update.ready")}>
          <ButtonRow>
            <Button label={t("update.apply")} onPress={update.apply} />
            <Button kind="text" label={t("update.later")} onPress={() => setUpdate(undefined)} />
          </ButtonRow>
        </Notice>
      </Column>
    </SafeAreaView>
  );
}
