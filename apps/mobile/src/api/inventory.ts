import { inventoryEndpoints } from '@pasyal/core/contracts/inventory';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const queryApi = api.injectEndpoints({
  endpoints: builder => ({
    // A pause from another phone arrives as a queueUpdated event.
    getStaffStore: buildQuery(builder, inventoryEndpoints.getStaffStore, {
      providesTags: ['StaffStore', 'StaffQueue'],
    }),
    listInventoryItems: buildPagedQuery(builder, inventoryEndpoints.listInventoryItems, {
      providesTags: ['Inventory'],
      keepUnusedDataFor: 60,
    }),
    getInventoryItem: buildQuery(builder, inventoryEndpoints.getInventoryItem, {
      keepUnusedDataFor: 0,
    }),
  }),
});
const { selectCachedArgsForQuery, updateQueryData } = queryApi.util;

// Both mutations back a switch, so they update the cache at once and undo that on failure.
export const {
  useGetStaffStoreQuery,
  useListInventoryItemsInfiniteQuery,
  useGetInventoryItemQuery,
  useSetStorePausedMutation,
  useUpdateInventoryItemMutation,
} = queryApi.injectEndpoints({
  endpoints: builder => ({
    setStorePaused: buildMutation(builder, inventoryEndpoints.setStorePaused, {
      invalidatesTags: ['StaffStore'],
      async onQueryStarted({ paused }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          updateQueryData('getStaffStore', {}, store => ({ ...store, paused })),
        );
        await queryFulfilled.catch(() => patch.undo());
      },
    }),
    updateInventoryItem: buildMutation(builder, inventoryEndpoints.updateInventoryItem, {
      invalidatesTags: ['Inventory'],
      async onQueryStarted({ variantId, stock, soldOut }, lifecycle) {
        const { dispatch, queryFulfilled } = lifecycle;
        const requests = selectCachedArgsForQuery(lifecycle.getState(), 'listInventoryItems');
        const patches = requests.map(request =>
          dispatch(
            updateQueryData('listInventoryItems', request, ({ pages }) => {
              const item = pages.flatMap(page => page.items).find(({ id }) => id === variantId);
              if (!item) return;
              item.stock = stock ?? item.stock;
              item.soldOut = soldOut ?? item.soldOut;
            }),
          ),
        );
        await queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
      },
    }),
  }),
});
