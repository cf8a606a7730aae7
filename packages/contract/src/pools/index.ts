import { defineEndpoints, defineErrors } from "../core";

export const poolEndpoints = defineEndpoints({});
export const poolErrors = defineErrors<never>({});
