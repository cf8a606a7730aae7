import { defineEndpoints } from "../core";

export const outlookEndpoints = defineEndpoints({});
