import type { BookRoutes } from "../../shared/routes/books";
import type { ScreenList } from "../../shared/routes/navigation";
import { BooksScreen } from "./BooksScreen";
import { MyMoneyScreen } from "./MyMoneyScreen";

export const bookScreens: ScreenList<BookRoutes> = {
  Books: { path: "pools/:poolId/books", title: "books:title", component: BooksScreen },
  MyMoney: { path: "money", title: "books:mine.title", component: MyMoneyScreen },
};
