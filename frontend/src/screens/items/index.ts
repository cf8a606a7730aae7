import type { ItemRoutes } from "../../shared/routes/items";
import type { ScreenList } from "../../shared/routes/navigation";
import { AddItemScreen } from "./AddItemScreen";
import { CheckoutScreen } from "./checkout/CheckoutScreen";
import { EditItemScreen } from "./EditItemScreen";
import { MyItemsScreen } from "./MyItemsScreen";

export const itemScreens: ScreenList<ItemRoutes> = {
  MyItems: { path: "pools/:poolId/items", title: "items:titles.list", component: MyItemsScreen },
  AddItem: { path: "pools/:poolId/items/new", title: "items:titles.add", component: AddItemScreen },
  EditItem: {
    path: "pools/:poolId/items/:itemId",
    title: "items:titles.view",
    component: EditItemScreen,
  },
  Pay: { path: "pools/:poolId/pay", title: "items:titles.pay", component: CheckoutScreen },
  Renewal: { path: "pools/:poolId/renew", title: "items:titles.renew", component: CheckoutScreen },
};
