import { defineEndpoints } from "../core";
import { item, itemChanges, itemInput, itemList, itemQuote, itemQuoteQuery } from "./schemas";

export const itemEndpoints = defineEndpoints({
  listItems: {
    method: "GET",
    path: "/pools/:id/items",
    summary: "List your items in a pool",
    access: "member",
    reply: itemList,
  },
  quoteItem: {
    method: "GET",
    path: "/pools/:id/item-quote",
    summary: "Get the premium and cover dates of an item paid for now",
    access: "member",
    query: itemQuoteQuery,
    reply: itemQuote,
  },
  addItem: {
    method: "POST",
    path: "/pools/:id/items",
    summary: "Add an item, which is covered once it is paid for",
    access: "member",
    body: itemInput,
    reply: item,
    status: 201,
  },
  getItem: {
    method: "GET",
    path: "/items/:id",
    summary: "Read one of your items",
    access: "owner",
    reply: item,
  },
  updateItem: {
    method: "PATCH",
    path: "/items/:id",
    summary: "Edit an item in a forming pool; a paid one has the difference charged or refunded",
    access: "owner",
    body: itemChanges,
    reply: item,
  },
  deleteItem: {
    method: "DELETE",
    path: "/items/:id",
    summary: "Discard an unpaid item, or delete a paid one from a forming pool with a refund",
    access: "owner",
  },
});
