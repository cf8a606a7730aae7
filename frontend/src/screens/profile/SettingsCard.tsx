import type { User } from "@rainpot/contract/accounts";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useUpdateMeMutation } from "../../features/account/api";
import {
  languageFor,
  preferred,
  THEMES,
  usePreferences,
  type Preferences,
} from "../../features/preferences/preferences";
import { useOnline } from "../../shared/api/connection";
import { Card } from "../../shared/ui/Card";
import { ChoiceRow } from "../../shared/ui/ChoiceRow";
import { SwitchRow } from "../../shared/ui/SwitchRow";
import { useFeedback } from "../../shared/ui/feedback";

// Each language goes by its own name, so that someone who cannot read the other finds it.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "de", label: "Deutsch" },
] as const;

export function SettingsCard({ user }: { user?: User }) {
  const { t } = useTranslation("profile");
  const { toastError } = useFeedback();
  const dispatch = useDispatch();
  const preferences = usePreferences();
  const online = useOnline();
  const [updateMe] = useUpdateMeMutation();

  const save = (body: Partial<User>) => void updateMe({ body }).unwrap().catch(toastError);

  function chooseLanguage(language: Preferences["language"]) {
    dispatch(preferred({ language }));
    save({ language: languageFor(language) });
  }

  return (
    <Card icon="settings" title={t("settings.title")}>
      <ChoiceRow
        icon="language"
        label={t("settings.language")}
        options={[{ value: "device", label: t("settings.device") }, ...LANGUAGE_OPTIONS]}
        value={preferences.language}
        onChange={chooseLanguage}
      />
      <ChoiceRow
        icon="theme"
        label={t("settings.theme")}
        options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferred({ theme }))}
      />
      {user && (
        <SwitchRow
          label={t("settings.optionalMail")}
          description={t("settings.optionalMailHint")}
          value={user.optionalMail}
          disabled={!online}
          onChange={(optionalMail) => save({ optionalMail })}
        />
      )}
    </Card>
  );
}
