import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { itemState } from "../../../features/items/itemState";
import { useFormat } from "../../../shared/i18n/useFormat";
import { useAppNavigation } from "../../../shared/routes/navigation";
import { Card } from "../../../shared/ui/Card";
import { MenuRow } from "../../../shared/ui/MenuRow";
import { DESTINATIONS, type Destination } from "../destinations";

interface Props {
  pool: Pool;
  items: Item[];
  nextStep: Destination | undefined;
}

export function PoolMenu({ pool, items, nextStep }: Props) {
  const { t } = useTranslation("pools");
  const { number } = useFormat();
  const navigation = useAppNavigation();
  const mayFile = items.some((item) => itemState(item, pool) === "covered");

  const rowTo = (to: Destination, value?: string) => (
    <MenuRow
      icon={DESTINATIONS[to].icon}
      title={t(`go.${to}`)}
      value={value}
      onPress={() => navigation.navigate(DESTINATIONS[to].route, { poolId: pool.id })}
    />
  );
  return (
    <Card>
      {rowTo("items", number(items.length))}
      {mayFile && nextStep !== "fileClaim" && rowTo("fileClaim")}
      {pool.startAt !== null && rowTo("claims")}
      {rowTo("books")}
      {rowTo("settings")}
    </Card>
  );
}
