import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";
import { EmptyState } from "../../shared/ui/EmptyState";
import { Page } from "../../shared/ui/Page";

export function NotFoundScreen({ navigation }: ScreenProps<"NotFound">) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState picture="broken" title={t("notFound.title")} message={t("notFound.text")}>
        <Button label={t("notFound.home")} onPress={() => navigation.popTo("MyPools")} />
      </EmptyState>
    </Page>
  );
}
