import type { members as en } from "../en/members";

export const members: typeof en = {};
