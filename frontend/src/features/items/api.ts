import { itemEndpoints } from "@rainpot/contract/items";
import { paymentEndpoints } from "@rainpot/contract/payments";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, query } from "../../shared/api/endpoints";
import { ofPool, tags } from "../../shared/api/tags";

const poolAndMandate = ({ id }: { id: string }) => [tags.pool(id), tags.account];

export const {
  useListItemsQuery,
  useQuoteItemQuery,
  useAddItemMutation,
  useUpdateItemMutation,
  useDeleteItemMutation,
  useGetCheckoutQuery,
  usePayMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listItems: query(build, itemEndpoints.listItems, ofPool),
    quoteItem: query(build, itemEndpoints.quoteItem),
    addItem: mutation(build, itemEndpoints.addItem, ofPool),
    updateItem: mutation(build, itemEndpoints.updateItem, (_, item) => [tags.pool(item?.poolId)]),
    deleteItem: mutation(build, itemEndpoints.deleteItem, () => [tags.pool(undefined)]),
    getCheckout: query(build, paymentEndpoints.getCheckout, poolAndMandate),
    pay: mutation(build, paymentEndpoints.pay, poolAndMandate),
  }),
});
