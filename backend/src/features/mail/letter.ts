import type { Language, Message, MessageParams } from "@rainpot/contract";

/** A mail before it is worded. Its sentences are filled in from `values`. */
export interface Letter {
  to: string;
  language: Language;
  /** The zone in which its dates and times are given. */
  timeZone?: string;
  values?: MessageParams;
  subject: Message;
  paragraphs: Message[];
  /** Shown large, for typing into the app. */
  code?: string;
  /** `path` is a screen of the app, such as `pools/new`. */
  button?: { label: Message; path: string };
  /** Why the recipient gets this mail. */
  footer: Message;
}
