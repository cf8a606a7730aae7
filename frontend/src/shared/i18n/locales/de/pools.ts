import type { pools as en } from "../en/pools";

export const pools: typeof en = {};
