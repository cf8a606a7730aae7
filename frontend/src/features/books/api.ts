import { booksEndpoints } from "@rainpot/contract/books";
import { paymentEndpoints } from "@rainpot/contract/payments";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery, query } from "../../shared/api/endpoints";
import { ofPool, tags } from "../../shared/api/tags";

export const {
  useGetBooksQuery,
  useListLedgerInfiniteQuery,
  useGetStatementTotalsQuery,
  useListStatementInfiniteQuery,
  useRetryTransferMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBooks: query(build, booksEndpoints.getBooks, ofPool),
    listLedger: pagedQuery(build, booksEndpoints.listLedger, ofPool),
    getStatementTotals: query(build, booksEndpoints.getStatementTotals, () => [tags.mine]),
    listStatement: pagedQuery(build, booksEndpoints.listStatement, () => [tags.mine]),
    retryTransfer: mutation(build, paymentEndpoints.retryTransfer, (_, transfer) => [
      tags.pool(transfer?.poolId),
    ]),
  }),
});
