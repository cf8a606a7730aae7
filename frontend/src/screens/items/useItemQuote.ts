import type { Pool } from "@rainpot/contract/pools";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useQuoteItemQuery } from "../../features/items/api";
import { useSettled } from "../../shared/forms/useSettled";
import type { ItemForm } from "./useItemForm";

/**
 * The server's quote for the item in the form. `value` is set while the pool would cover it. Every
 * keystroke draws the caller again, so that should be a small part of the form.
 */
export function useItemQuote(form: ItemForm, pool: Pool) {
  const typed = useWatch({ control: form.control, name: "declaredValue" });
  const aboveCap = typed > pool.coverCap;
  const value = typed > 0 && !aboveCap ? typed : undefined;
  const quote = useQuoteItemQuery({ id: pool.id, query: { declaredValue: useSettled(value) } });

  // Told at once, so that nobody takes photos of something that cannot be covered.
  useEffect(() => {
    if (aboveCap) void form.trigger("declaredValue");
    else form.clearErrors("declaredValue");
  }, [form, aboveCap]);

  return { value, quote };
}

export type QuotedValue = ReturnType<typeof useItemQuote>;
