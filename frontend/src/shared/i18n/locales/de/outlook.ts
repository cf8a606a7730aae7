import type { outlook as en } from "../en/outlook";

export const outlook: typeof en = {};
