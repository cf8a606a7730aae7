import type { Item } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useTranslation } from "react-i18next";
import { itemState } from "../../features/items/itemState";
import { StatusBadge } from "../../shared/ui/StatusBadge";

const LOOKS = {
  due: { tone: "accent", icon: "wallet" },
  pending: { tone: "primary", icon: "pending" },
  failed: { tone: "negative", icon: "warning" },
  paid: { tone: "positive", icon: "done" },
  waiting: { tone: "primary", icon: "clock" },
  covered: { tone: "positive", icon: "shield" },
  claimOpen: { tone: "primary", icon: "jury" },
  usedUp: { tone: "neutral", icon: "payout" },
  ended: { tone: "neutral", icon: "finish" },
  refunded: { tone: "neutral", icon: "refund" },
  neverPaid: { tone: "neutral", icon: "cancel" },
} as const;

export function ItemBadge({ item, pool }: { item: Item; pool: Pool }) {
  const { t } = useTranslation("items");
  const state = itemState(item, pool);
  const replace = { coveredFrom: item.coveredFrom, timeZone: pool.timeZone };
  return <StatusBadge label={t(`state.${state}`, { replace })} {...LOOKS[state]} />;
}
