import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../routes/navigation";
import { Button } from "./Button";

export function HomeButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Button label={t("goHome")} onPress={() => navigation.popTo("MyPools")} />;
}
