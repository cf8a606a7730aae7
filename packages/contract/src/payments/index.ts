import { defineEndpoints, defineErrors } from "../core";

export const paymentEndpoints = defineEndpoints({});
export const paymentErrors = defineErrors<never>({});
