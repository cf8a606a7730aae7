import type { discussion as en } from "../en/discussion";

export const discussion: typeof en = {};
