import type { EventType } from "./eventType";
import { claimEvents } from "./events/claims";
import { memberEvents } from "./events/members";
import { moneyEvents } from "./events/money";
import { poolEvents } from "./events/pools";

const declared = { ...poolEvents, ...memberEvents, ...moneyEvents, ...claimEvents };

export type ActivityType = keyof typeof declared;

export type ActivityParams = {
  [Type in ActivityType]: (typeof declared)[Type] extends EventType<infer Params> ? Params : never;
};

/** Every kind of news, with its wording, its screen and whether it is also mailed. */
export const eventTable: { [Type in ActivityType]: EventType<ActivityParams[Type]> } = declared;

export function topicOf(type: ActivityType) {
  if (type in claimEvents) return "claim";
  return type in moneyEvents ? "money" : "pool";
}
