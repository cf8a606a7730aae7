import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/routes/navigation";
import { Button, type ButtonProps } from "../../shared/ui/Button";
import { DESTINATIONS, type Destination } from "./destinations";

interface Props extends Pick<ButtonProps, "kind"> {
  to: Destination;
  poolId: string;
}

export function StepButton({ to, poolId, kind }: Props) {
  const { t } = useTranslation("pools");
  const navigation = useAppNavigation();
  const { route, icon } = DESTINATIONS[to];
  return (
    <Button
      kind={kind}
      icon={icon}
      label={t(`go.${to}`)}
      onPress={() => navigation.navigate(route, { poolId })}
    />
  );
}
