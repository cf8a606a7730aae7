import { activityEndpoints } from "@rainpot/contract/activity";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery, query } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";

export const { useGetAttentionQuery, useListActivityInfiniteQuery, useMarkActivityReadMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getAttention: query(build, activityEndpoints.getAttention, () => [tags.mine]),
      listActivity: pagedQuery(build, activityEndpoints.listActivity, () => [tags.mine]),
      markActivityRead: mutation(build, activityEndpoints.markActivityRead, () => [tags.mine]),
    }),
  });
