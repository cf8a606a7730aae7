import type { Language, Message, MessageParams } from "../core";
import type { ActivityEntry } from "./schemas";

export const formerMember: Message = { en: "Former member", de: "Ehemaliges Mitglied" };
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
  actor: entry.actorName ?? formerMember[language],
  member: entry.memberName ?? formerMember[language],
  item: entry.itemName || DELETED_ITEM[language],
});
