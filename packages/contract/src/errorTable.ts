import { coreErrors, fieldErrors } from "./core";
import { accountErrors } from "./accounts";
import { photoErrors } from "./photos";
import { poolErrors } from "./pools";
import { itemErrors } from "./items";
import { paymentErrors } from "./payments";
import { inviteErrors } from "./invites";
import { memberErrors } from "./members";
import { renewalErrors } from "./renewals";
import { claimErrors } from "./claims";

/** Every failure that the API can name, with its wording in each language. */
export const errorTable = {
  ...coreErrors,
  ...fieldErrors,
  ...accountErrors,
  ...photoErrors,
  ...poolErrors,
  ...itemErrors,
  ...paymentErrors,
  ...inviteErrors,
  ...memberErrors,
  ...renewalErrors,
  ...claimErrors,
};
export type ErrorCode = keyof typeof errorTable;
