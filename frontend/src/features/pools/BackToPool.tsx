import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button } from "../../shared/ui/Button";

export function BackToPool({ poolId }: { poolId: string }) {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  return (
    <Button
      kind="secondary"
      label={t("toPool")}
      onPress={() => navigation.popTo("Pool", { poolId })}
    />
  );
}
