import { useTranslation } from "react-i18next";
import { EmptyState } from "../../shared/ui/EmptyState";
import { HomeButton } from "../../shared/ui/HomeButton";
import { Page } from "../../shared/ui/Page";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState picture="broken" title={t("notFound.title")} message={t("notFound.text")}>
        <HomeButton />
      </EmptyState>
    </Page>
  );
}
