import type { PoolTabList } from "../../shared/routes/navigation";
import { DiscussionTab } from "./DiscussionTab";

export const discussionTab: PoolTabList = { Discussion: DiscussionTab };
