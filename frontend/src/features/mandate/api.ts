import { paymentEndpoints } from "@rainpot/contract/payments";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, query } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";

export const { useGetMandateQuery, useCreateMandateMutation, useCheckPaymentsMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getMandate: query(build, paymentEndpoints.getMandate, () => [tags.account]),
      createMandate: mutation(build, paymentEndpoints.createMandate, () => [tags.account]),
      checkPayments: mutation(build, paymentEndpoints.checkPayments, () => [tags.account]),
    }),
  });
