import type { items as en } from "../en/items";

export const items: typeof en = {};
