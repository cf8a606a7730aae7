import type { Language, Message, MessageParams } from "../core";
import type { ActivityEntry } from "./schemas";

const DELETED_PERSON: Message = { en: "Former member", de: "Ehemaliges Mitglied" };
const DELETED_ITEM: Message = { en: "Removed item", de: "Entfernter Gegenstand" };

export type SentenceParts = Pick<
  ActivityEntry,
  "poolName" | "currency" | "actorName" | "memberName" | "itemName" | "params"
>;

/** What fills in an entry's sentences, on screen and in mail. */
export const sentenceValues = (entry: SentenceParts, language: Language): MessageParams => ({
  ...entry.params,
  pool: entry.poolName,
  currency: entry.currency,
  actor: entry.actorName ?? DELETED_PERSON[language],
  member: entry.memberName ?? DELETED_PERSON[language],
  item: entry.itemName || DELETED_ITEM[language],
});
