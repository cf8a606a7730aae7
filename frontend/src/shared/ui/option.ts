import type { IconName } from "./icons";

export type OptionValue = string | number;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

const fold = (text: string) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().trim();

/** The options that mention what was typed, whatever its case and accents. */
export const matchingOptions = <Value>(options: readonly Option<Value>[], search: string) =>
  options.filter(({ label, description = "" }) =>
    fold(`${label} ${description}`).includes(fold(search)),
  );
