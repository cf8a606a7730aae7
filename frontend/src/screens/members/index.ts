import type { MemberRoutes } from "../../shared/routes/members";
import type { PoolTabList, ScreenList } from "../../shared/routes/navigation";
import { InviteScreen } from "./invite/InviteScreen";
import { RosterScreen } from "./roster/RosterScreen";
import { PoolSettingsScreen } from "./settings/PoolSettingsScreen";
import { PoolTermsScreen } from "./settings/PoolTermsScreen";
import { MembersTab } from "./tab/MembersTab";

export const memberScreens: ScreenList<MemberRoutes> = {
  Invite: { path: "pools/:poolId/invite", title: "invites:title", component: InviteScreen },
  Roster: { path: "pools/:poolId/roster", title: "invites:roster.title", component: RosterScreen },
  PoolSettings: {
    path: "pools/:poolId/settings",
    title: "poolSettings:title",
    component: PoolSettingsScreen,
  },
  PoolTerms: {
    path: "pools/:poolId/terms",
    title: "poolSettings:terms.title",
    component: PoolTermsScreen,
  },
};

export const membersTab: PoolTabList = { Members: MembersTab };
