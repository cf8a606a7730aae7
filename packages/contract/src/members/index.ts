import { defineEndpoints, defineErrors } from "../core";

export const memberEndpoints = defineEndpoints({});
export const memberErrors = defineErrors<never>({});
