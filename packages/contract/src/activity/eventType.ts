import type { Message } from "../core";

type EventParams = Record<string, string | number | Date>;

export interface EventMail {
  /** "always" is for a person's own money or duty; "optional" mail can be switched off. */
  policy: "optional" | "always";
  subject: Message;
  /** What follows from the news, or what to do about it. */
  advice?: Message;
  button?: Message;
}

/**
 * One kind of news. Beside its own params, each sentence can use `{{pool}}` and, where the event
 * is recorded with their ids, `{{actor}}`, `{{member}}` and `{{item}}`.
 */
export interface EventType<Params> {
  text: Message;
  /** The screen that the entry and its mail lead to. */
  path: (event: Params & { poolId: string }) => string;
  /** Without it, the news is never mailed. */
  mail?: EventMail;
}

export const defineEvent = <Params extends EventParams = Record<never, never>>(
  type: EventType<Params>,
) => type;

export const toPool =
  (screen = "") =>
  ({ poolId }: { poolId: string }) =>
    `pools/${poolId}${screen}`;

export const toClaim = ({ claimId }: { claimId: string }) => `claims/${claimId}`;

export const PAY_NOW: Message = { en: "Review and pay", de: "Prüfen und bezahlen" };
