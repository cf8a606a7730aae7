import { inviteEndpoints } from "@rainpot/contract/invites";
import { poolEndpoints } from "@rainpot/contract/pools";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery, query } from "../../shared/api/endpoints";
import { ofPool, tags } from "../../shared/api/tags";

export const {
  useListPoolsInfiniteQuery,
  useGetPoolQuery,
  useGetPoolSummaryQuery,
  useCreatePoolMutation,
  useGetInvitationQuery,
  useLazyGetInvitationQuery,
  useJoinPoolMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPools: pagedQuery(build, poolEndpoints.listPools, () => [tags.mine]),
    getPool: query(build, poolEndpoints.getPool, ofPool),
    getPoolSummary: query(build, poolEndpoints.getPoolSummary, ofPool),
    createPool: mutation(build, poolEndpoints.createPool, () => [tags.mine]),
    getInvitation: query(build, inviteEndpoints.getInvitation),
    joinPool: mutation(build, inviteEndpoints.joinPool, () => [tags.mine]),
  }),
});
