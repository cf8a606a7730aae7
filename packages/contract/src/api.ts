import { accountEndpoints } from "./accounts";
import { photoEndpoints } from "./photos";
import { poolEndpoints } from "./pools";
import { itemEndpoints } from "./items";
import { paymentEndpoints } from "./payments";
import { inviteEndpoints } from "./invites";
import { memberEndpoints } from "./members";
import { renewalEndpoints } from "./renewals";
import { claimEndpoints } from "./claims";
import { postEndpoints } from "./posts";
import { activityEndpoints } from "./activity";
import { outlookEndpoints } from "./outlook";
import { booksEndpoints } from "./books";
import { systemEndpoints } from "./system";

/** Every route of the HTTP API. */
export const api = {
  ...accountEndpoints,
  ...photoEndpoints,
  ...poolEndpoints,
  ...itemEndpoints,
  ...paymentEndpoints,
  ...inviteEndpoints,
  ...memberEndpoints,
  ...renewalEndpoints,
  ...claimEndpoints,
  ...postEndpoints,
  ...activityEndpoints,
  ...outlookEndpoints,
  ...booksEndpoints,
  ...systemEndpoints,
};
export type Api = typeof api;
