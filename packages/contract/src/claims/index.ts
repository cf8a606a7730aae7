import { defineEndpoints, defineErrors } from "../core";

export const claimEndpoints = defineEndpoints({});
export const claimErrors = defineErrors<never>({});
