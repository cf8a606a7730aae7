import { itemInput, type ItemInput } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import type { DefaultValues } from "react-hook-form";
import { refusedAs } from "../../shared/forms/refusedAs";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";

const withinCap = ({ coverCap: cap, currency }: Pool) =>
  itemInput.extend({
    declaredValue: itemInput.shape.declaredValue.refine(
      (value) => value <= cap,
      refusedAs("value_above_cap", { cap, currency }),
    ),
  });

export const useItemForm = (pool: Pool, initial: DefaultValues<ItemInput>) =>
  useSchemaForm(withinCap(pool), initial);

export type ItemForm = ReturnType<typeof useItemForm>;
