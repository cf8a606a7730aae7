import type { ClaimRoutes } from "../../shared/routes/claims";
import type { ScreenList } from "../../shared/routes/navigation";
import { ClaimsScreen } from "./ClaimsScreen";
import { ClaimScreen } from "./detail/ClaimScreen";
import { FileClaimScreen } from "./filing/FileClaimScreen";
import { JuryDutyScreen } from "./JuryDutyScreen";

export const claimScreens: ScreenList<ClaimRoutes> = {
  Claims: { path: "pools/:poolId/claims", title: "claims:titles.claims", component: ClaimsScreen },
  FileClaim: {
    path: "pools/:poolId/claims/new",
    title: "claims:titles.fileClaim",
    component: FileClaimScreen,
  },
  Claim: { path: "claims/:claimId", title: "claims:titles.claim", component: ClaimScreen },
  JuryDuty: { path: "jury", title: "claims:titles.juryDuty", component: JuryDutyScreen },
};
