import { defineErrors } from "../core";

export const itemErrors = defineErrors({
  value_above_cap: {
    kind: "invalid",
    en: "This pool covers up to {{cap, money}} per item.",
    de: "Dieser Pool deckt höchstens {{cap, money}} je Gegenstand.",
  },
  no_cover_left: {
    kind: "conflict",
    en: "It is too late to get cover in this pool: it ends before new cover would begin.",
    de: "Für diesen Pool ist es zu spät: Er endet, bevor ein neuer Schutz beginnen würde.",
  },
  too_many_items: {
    kind: "conflict",
    en: "You can have up to {{max}} items in one pool.",
    de: "Du kannst höchstens {{max}} Gegenstände in einem Pool haben.",
  },
  item_locked: {
    kind: "conflict",
    en: "Items can be changed only while the pool is forming.",
    de: "Gegenstände lassen sich nur ändern, solange der Pool noch nicht gestartet ist.",
  },
  item_payment_pending: {
    kind: "conflict",
    en: "A payment for this item is under way. You can change its value once that has finished.",
    de: "Für diesen Gegenstand läuft eine Zahlung. Danach kannst du den Wert ändern.",
  },
});
