import { defineEndpoints, defineErrors } from "../core";

export const photoEndpoints = defineEndpoints({});
export const photoErrors = defineErrors<never>({});
