import { defineEndpoints, defineErrors } from "../core";

export const renewalEndpoints = defineEndpoints({});
export const renewalErrors = defineErrors<never>({});
