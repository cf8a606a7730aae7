import { systemRoutes } from "./features/system/routes";
import { authRoutes } from "./features/auth/routes";
import { accountRoutes } from "./features/accounts/routes";
import { accountDeletionRoutes } from "./features/accountDeletion/routes";
import { photoRoutes } from "./features/photos/routes";
import { quoteRoutes } from "./features/quotes/routes";
import { poolRoutes } from "./features/pools/routes";
import { inviteRoutes } from "./features/invites/routes";
import { rosterRoutes } from "./features/roster/routes";
import { memberRoutes } from "./features/members/routes";
import { itemRoutes } from "./features/items/routes";
import { mandateRoutes } from "./features/mandates/routes";
import { paymentRoutes } from "./features/payments/routes";
import { transferRoutes } from "./features/transfers/routes";
import { claimRoutes } from "./features/claims/routes";
import { juryRoutes } from "./features/jury/routes";
import { caseFileRoutes } from "./features/caseFile/routes";
import { lifecycleRoutes } from "./features/lifecycle/routes";
import { renewalRoutes } from "./features/renewals/routes";
import { postRoutes } from "./features/posts/routes";
import { activityRoutes } from "./features/activity/routes";
import { attentionRoutes } from "./features/attention/routes";
import { outlookRoutes } from "./features/outlook/routes";
import { booksRoutes } from "./features/books/routes";
import type { Route } from "./shared/http/route";

export const allRoutes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...accountDeletionRoutes,
  ...photoRoutes,
  ...quoteRoutes,
  ...poolRoutes,
  ...inviteRoutes,
  ...rosterRoutes,
  ...memberRoutes,
  ...itemRoutes,
  ...mandateRoutes,
  ...paymentRoutes,
  ...transferRoutes,
  ...claimRoutes,
  ...juryRoutes,
  ...caseFileRoutes,
  ...lifecycleRoutes,
  ...renewalRoutes,
  ...postRoutes,
  ...activityRoutes,
  ...attentionRoutes,
  ...outlookRoutes,
  ...booksRoutes,
];
