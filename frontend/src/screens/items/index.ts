import type { ItemRoutes } from "../../shared/routes/items";
import type { ScreenList } from "../../shared/routes/navigation";

export const itemScreens: ScreenList<ItemRoutes> = {};
