import type { ErrorCode } from "@rainpot/contract";
import type { ActivityType } from "@rainpot/contract/activity";
import type * as signedIn from "./locales/en/signedIn";
import type * as signedOut from "./locales/en/signedOut";

interface ContractText {
  errors: Record<ErrorCode, string>;
  events: Record<ActivityType, string>;
}

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "shell";
    resources: typeof signedOut & typeof signedIn & ContractText;
  }
}
