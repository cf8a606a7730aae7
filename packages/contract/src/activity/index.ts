import { defineEndpoints } from "../core";

export const activityEndpoints = defineEndpoints({});
