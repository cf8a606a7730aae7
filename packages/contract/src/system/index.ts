import { defineEndpoints } from "../core";

export const systemEndpoints = defineEndpoints({});
