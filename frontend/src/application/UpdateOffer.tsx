import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { onAppUpdate } from "../shared/platform/appUpdate";
import { Button } from "../shared/ui/Button";
import { ButtonRow } from "../shared/ui/ButtonRow";
import { Notice } from "../shared/ui/Notice";

/** Updating reloads the page, so the user picks a moment when no form is half filled in. */
export function UpdateOffer() {
  const { t } = useTranslation();
  const [update, setUpdate] = useState<{ apply: () => void }>();
  useEffect(() => onAppUpdate((apply) => setUpdate({ apply })), []);
  if (!update) return null;

  return (
    <SafeAreaView role="status" edges={["bottom"]}>
      <Notice tone="primary" icon="refresh" message={t("update.ready")}>
        <ButtonRow>
          <Button label={t("update.apply")} onPress={update.apply} />
          <Button kind="text" label={t("update.later")} onPress={() => setUpdate(undefined)} />
        </ButtonRow>
      </Notice>
    </SafeAreaView>
  );
}
