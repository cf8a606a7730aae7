import { outlookEndpoints } from "@rainpot/contract/outlook";
import { baseApi } from "../../shared/api/baseApi";
import { query } from "../../shared/api/endpoints";
import { ofPool } from "../../shared/api/tags";

export const { useGetOutlookQuery, useGetQuoteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOutlook: query(build, outlookEndpoints.getOutlook, ofPool),
    getQuote: query(build, outlookEndpoints.getQuote),
  }),
});
