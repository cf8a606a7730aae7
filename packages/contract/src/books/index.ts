import { defineEndpoints } from "../core";

export const booksEndpoints = defineEndpoints({});
