import { defineEndpoints } from "../core";

export const postEndpoints = defineEndpoints({});
