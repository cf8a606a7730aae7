import type { z } from "zod";
import { defineErrors, type MessageParams } from "./messages";

/** What a schema can say about one field. Forms and the server word it from this table alike. */
export const fieldErrors = defineErrors({
  required: { kind: "invalid", en: "This is required.", de: "Diese Angabe fehlt." },
  not_valid: { kind: "invalid", en: "This is not a valid value.", de: "Dieser Wert ist ungültig." },
  not_a_choice: {
    kind: "invalid",
    en: "Choose one of: {{choices}}.",
    de: "Wähle eines davon: {{choices}}.",
  },
  not_whole_number: {
    kind: "invalid",
    en: "Enter a whole number.",
    de: "Gib eine ganze Zahl ein.",
  },
  not_minor_units: {
    kind: "invalid",
    en: "Give the amount as a whole number of minor units: 24.90 is 2490.",
    de: "Gib den Betrag als ganze Zahl in der kleinsten Einheit an: 24,90 ist 2490.",
  },
  not_an_amount: {
    kind: "invalid",
    en: "Enter an amount such as 24.90.",
    de: "Gib einen Betrag wie 24,90 ein.",
  },
  too_many_decimals: {
    kind: "invalid",
    en: "This has more decimals than the currency allows.",
    de: "Das sind mehr Nachkommastellen, als die Währung hat.",
  },
  other_currency: {
    kind: "invalid",
    en: "Enter the amount in the pool's currency.",
    de: "Gib den Betrag in der Währung des Pools ein.",
  },
  amount_not_positive: {
    kind: "invalid",
    en: "Enter an amount above zero.",
    de: "Gib einen Betrag über null ein.",
  },
  amount_out_of_range: {
    kind: "invalid",
    en: "Enter an amount from {{min, money}} to {{max, money}}.",
    de: "Gib einen Betrag von {{min, money}} bis {{max, money}} ein.",
  },
  number_too_small: {
    kind: "invalid",
    en: "Enter {{min, number}} or more.",
    de: "Gib mindestens {{min, number}} ein.",
  },
  number_too_large: {
    kind: "invalid",
    en: "Enter {{max, number}} or less.",
    de: "Gib höchstens {{max, number}} ein.",
  },
  text_too_short: {
    kind: "invalid",
    en: "Use at least {{min, number}} characters.",
    de: "Verwende mindestens {{min, number}} Zeichen.",
  },
  text_too_long: {
    kind: "invalid",
    en: "Use at most {{max, number}} characters.",
    de: "Verwende höchstens {{max, number}} Zeichen.",
  },
  text_unprintable: {
    kind: "invalid",
    en: "This contains characters that cannot be shown.",
    de: "Der Text enthält Zeichen, die sich nicht darstellen lassen.",
  },
  list_too_short: {
    kind: "invalid",
    en: "Add at least {{min, number}}.",
    de: "Füge mindestens {{min, number}} hinzu.",
  },
  list_too_long: {
    kind: "invalid",
    en: "Add at most {{max, number}}.",
    de: "Füge höchstens {{max, number}} hinzu.",
  },
  photo_required: {
    kind: "invalid",
    en: "Add at least one photo.",
    de: "Füge mindestens ein Foto hinzu.",
  },
  not_an_email: {
    kind: "invalid",
    en: "Enter an e-mail address such as kim@example.org.",
    de: "Gib eine E-Mail-Adresse wie kim@example.org ein.",
  },
  not_a_mailed_code: {
    kind: "invalid",
    en: "Enter the {{digits}} digits from the mail.",
    de: "Gib die {{digits}} Ziffern aus der E-Mail ein.",
  },
  not_a_date: {
    kind: "invalid",
    en: "Enter a real date, as YYYY-MM-DD.",
    de: "Gib ein gültiges Datum im Format JJJJ-MM-TT ein.",
  },
  not_a_currency: {
    kind: "invalid",
    en: "Enter a currency code such as EUR.",
    de: "Gib einen Währungscode wie EUR ein.",
  },
  not_a_time_zone: {
    kind: "invalid",
    en: "Enter a time zone such as Europe/Berlin.",
    de: "Gib eine Zeitzone wie Europe/Berlin ein.",
  },
  not_a_cursor: {
    kind: "invalid",
    en: "Use the nextCursor of an earlier page.",
    de: "Verwende den nextCursor einer früheren Seite.",
  },
});

export type FieldErrorCode = keyof typeof fieldErrors;

export interface FieldProblem {
  code: FieldErrorCode;
  params?: MessageParams;
}

/** The options with which a `refine` or `addIssue` reports one of the table's messages. */
export const problem = (code: FieldErrorCode, params?: MessageParams) => ({
  params: { code, params } satisfies FieldProblem,
});

function describe(issue: z.core.$ZodIssue): FieldProblem {
  if (issue.code === "custom" && issue.params) return issue.params as FieldProblem;
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return { code: "required" };
  }
  if (issue.message in fieldErrors) return { code: issue.message as FieldErrorCode };
  switch (issue.code) {
    case "too_small":
      return {
        code: issue.origin === "array" ? "list_too_short" : "number_too_small",
        params: { min: Number(issue.minimum) },
      };
    case "too_big":
      return {
        code: issue.origin === "array" ? "list_too_long" : "number_too_large",
        params: { max: Number(issue.maximum) },
      };
    case "invalid_value":
      return { code: "not_a_choice", params: { choices: issue.values.map(String).join(", ") } };
    case "invalid_type":
      return {
        code: ["int", "number"].includes(issue.expected) ? "not_whole_number" : "not_valid",
      };
    default:
      return { code: "not_valid" };
  }
}

export type Checked<T> =
  { ok: true; value: T } | { ok: false; problems: Record<string, FieldProblem> };

/** Parses input, or names each field's first problem. A list's entries report under the list. */
export function checkInput<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const problems: Record<string, FieldProblem> = {};
  for (const issue of result.error.issues) {
    const field = issue.path.filter((step) => typeof step === "string").join(".") || "request";
    problems[field] ??= describe(issue);
  }
  return { ok: false, problems };
}
