import { useTranslation } from "react-i18next";
import { useGetMeQuery } from "../../features/account/api";
import { LegalLinks } from "../../features/account/LegalLinks";
import { MandateCard } from "../../features/mandate/MandateCard";
import { appVersion } from "../../shared/config";
import { Muted } from "../../shared/ui/Muted";
import { Page } from "../../shared/ui/Page";
import { QueryView } from "../../shared/ui/QueryView";
import { AccountCard } from "./AccountCard";
import { DetailsCard } from "./DetailsCard";
import { SettingsCard } from "./SettingsCard";

/** Language, theme and signing out work even when the account cannot be read. */
export function ProfileScreen() {
  const { t } = useTranslation("profile");
  const me = useGetMeQuery();
  return (
    <Page narrow>
      <QueryView query={me}>
        {(user) => (
          <>
            <DetailsCard user={user} />
            <MandateCard />
          </>
        )}
      </QueryView>
      <SettingsCard user={me.data} />
      <AccountCard />
      <LegalLinks />
      <Muted small centered>
        {t("version", { version: appVersion })}
      </Muted>
    </Page>
  );
}
