import type { Checkout } from "@rainpot/contract/payments";
import type { Pool } from "@rainpot/contract/pools";
import type { PropsWithChildren } from "react";
import { space } from "../../../shared/theme/metrics";
import { Stack } from "../../../shared/ui/Stack";
import { ItemRow } from "../ItemRow";

export interface StageProps {
  pool: Pool;
  checkout: Checkout;
  onPay: () => Promise<void>;
}

export function Basket({ pool, checkout, children }: PropsWithChildren<Omit<StageProps, "onPay">>) {
  return (
    <Stack gap={space.sm}>
      {checkout.items.map((item) => (
        <ItemRow key={item.id} item={item} pool={pool} />
      ))}
      {children}
    </Stack>
  );
}
