import { accountEndpoints } from "@rainpot/contract/accounts";
import { systemEndpoints } from "@rainpot/contract/system";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, query } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";

export const {
  useGetServerInfoQuery,
  useGetMeQuery,
  useUpdateMeMutation,
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
  useListDeletionBlockersQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServerInfo: query(build, systemEndpoints.getServerInfo),
    getMe: query(build, accountEndpoints.getMe, () => [tags.account]),
    updateMe: mutation(build, accountEndpoints.updateMe, () => [tags.account]),
    requestEmailVerification: mutation(build, accountEndpoints.requestEmailVerification),
    verifyEmail: mutation(build, accountEndpoints.verifyEmail, () => [tags.account, tags.mine]),
    listDeletionBlockers: query(build, accountEndpoints.listDeletionBlockers, () => [tags.mine]),
  }),
});
