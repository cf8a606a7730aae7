import { defineEndpoints, defineErrors } from "../core";

export const itemEndpoints = defineEndpoints({});
export const itemErrors = defineErrors<never>({});
