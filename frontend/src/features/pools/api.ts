import { poolEndpoints } from "@rainpot/contract/pools";
import { baseApi } from "../../shared/api/baseApi";
import { query } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";

export const { useGetPoolQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPool: query(build, poolEndpoints.getPool, ({ id }) => [tags.pool(id)]),
  }),
});
