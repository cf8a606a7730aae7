import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button, type ButtonProps } from "../../shared/ui/Button";

interface Props extends Partial<Pick<ButtonProps, "kind" | "label">> {
  claimId: string;
}

export function OpenClaimButton({ claimId, kind, label }: Props) {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  return (
    <Button
      kind={kind}
      icon="jury"
      label={label ?? t("filing.openClaim")}
      onPress={() => navigation.navigate("Claim", { claimId })}
    />
  );
}
