import { defineEndpoints, defineErrors } from "../core";

export const inviteEndpoints = defineEndpoints({});
export const inviteErrors = defineErrors<never>({});
