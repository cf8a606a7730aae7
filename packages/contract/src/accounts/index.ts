import { defineEndpoints, defineErrors } from "../core";

export const accountEndpoints = defineEndpoints({});
export const accountErrors = defineErrors<never>({});
