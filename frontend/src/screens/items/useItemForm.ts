import { itemInput, type ItemInput } from "@rainpot/contract/items";
import type { Pool } from "@rainpot/contract/pools";
import { useEffect } from "react";
import { useWatch, type DefaultValues } from "react-hook-form";
import { useQuoteItemQuery } from "../../features/items/api";
import { refusedAs } from "../../shared/forms/refusedAs";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { useSettled } from "../../shared/forms/useSettled";

const withinCap = ({ coverCap: cap, currency }: Pool) =>
  itemInput.extend({
    declaredValue: itemInput.shape.declaredValue.refine(
      (value) => value <= cap,
      refusedAs("value_above_cap", { cap, currency }),
    ),
  });

/** An item's form with the server's quote for it. `value` is set while the pool would cover it. */
export function useItemForm(pool: Pool, initial: DefaultValues<ItemInput>) {
  const form = useSchemaForm(withinCap(pool), initial);
  const typed = useWatch({ control: form.control, name: "declaredValue" });
  const aboveCap = typed > pool.coverCap;
  const value = typed > 0 && !aboveCap ? typed : undefined;
  const quote = useQuoteItemQuery({ id: pool.id, query: { declaredValue: useSettled(value) } });

  // Told at once, so that nobody takes photos of something that cannot be covered.
  useEffect(() => {
    if (aboveCap) void form.trigger("declaredValue");
    else form.clearErrors("declaredValue");
  }, [form, aboveCap]);

  return { form, value, quote };
}

export type ItemForm = ReturnType<typeof useItemForm>;
