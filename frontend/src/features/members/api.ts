import { memberEndpoints } from "@rainpot/contract/members";
import { poolEndpoints } from "@rainpot/contract/pools";
import { renewalEndpoints } from "@rainpot/contract/renewals";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery, query } from "../../shared/api/endpoints";
import { ofPool } from "../../shared/api/tags";

export const {
  useListMembersInfiniteQuery,
  useGetPoolProgressQuery,
  useRemindUnpaidMutation,
  useRemoveMemberMutation,
  useLeavePoolMutation,
  useUpdatePoolMutation,
  useGetPoolConsequencesQuery,
  useStartPoolMutation,
  useCancelPoolMutation,
  useEndPoolEarlyMutation,
  useHandOverPoolMutation,
  usePreviewRenewalQuery,
  useRenewPoolMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: pagedQuery(build, memberEndpoints.listMembers, ofPool),
    getPoolProgress: query(build, memberEndpoints.getPoolProgress, ofPool),
    remindUnpaid: mutation(build, memberEndpoints.remindUnpaid, ofPool),
    removeMember: mutation(build, memberEndpoints.removeMember, ofPool),
    leavePool: mutation(build, memberEndpoints.leavePool, ofPool),
    updatePool: mutation(build, poolEndpoints.updatePool, ofPool),
    getPoolConsequences: query(build, poolEndpoints.getPoolConsequences, ofPool),
    startPool: mutation(build, poolEndpoints.startPool, ofPool),
    cancelPool: mutation(build, poolEndpoints.cancelPool, ofPool),
    endPoolEarly: mutation(build, poolEndpoints.endPoolEarly, ofPool),
    handOverPool: mutation(build, poolEndpoints.handOverPool, ofPool),
    previewRenewal: query(build, renewalEndpoints.previewRenewal),
    renewPool: mutation(build, renewalEndpoints.renewPool, ofPool),
  }),
});
