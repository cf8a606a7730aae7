export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/**
 * One sentence in every language, in i18next's syntax. The formats are `{{x, money}}` (minor units,
 * beside a `currency` value), `{{x, day}}` (a calendar date or an instant) and `{{x, moment}}`.
 */
export type Message = Record<Language, string>;
export type MessageParams = Record<string, string | number>;

export type ErrorKind =
  | "invalid"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "conflict"
  | "too_large"
  | "too_fast"
  | "unavailable"
  | "internal";

export const defineErrors = <Code extends string>(
  errors: Record<Code, Message & { kind: ErrorKind }>,
) => errors;

/** One language's column of a message table, as an i18next resource. */
export const inLanguage = <Key extends string>(table: Record<Key, Message>, language: Language) =>
  Object.fromEntries(
    Object.entries<Message>(table).map(([key, message]) => [key, message[language]]),
  ) as Record<Key, string>;
