import { newPool, suggestedTerms } from "@rainpot/contract/pools";
import { CATEGORIES } from "@rainpot/rules/actuary";
import { minorUnitsPerWhole } from "@rainpot/rules/money";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { getCalendars, getLocales } from "expo-localization";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useFormat } from "../../../shared/i18n/useFormat";
import { currencyOf } from "./currencies";

const USUAL_COVER_CAP = 500;

export const ownCurrency = currencyOf(getLocales()[0]);

export function usePoolForm() {
  const { language } = useFormat();
  const form = useSchemaForm(newPool, {
    name: "",
    description: "",
    category: "electronics",
    coverCap: USUAL_COVER_CAP * minorUnitsPerWhole(ownCurrency),
    periodMonths: 12,
    currency: ownCurrency,
    timeZone: getCalendars()[0].timeZone ?? undefined,
    targetMembers: null,
    terms: suggestedTerms("electronics", language),
    membersMayInvite: false,
  });

  // The terms follow the category until the organizer has written their own.
  const category = useWatch({ control: form.control, name: "category" });
  useEffect(() => {
    const terms = form.getValues("terms");
    const untouched = CATEGORIES.some((other) => isEqual(terms, suggestedTerms(other, language)));
    if (untouched) form.setValue("terms", suggestedTerms(category, language));
  }, [form, category, language]);

  return form;
}

export type PoolControl = ReturnType<typeof usePoolForm>["control"];
