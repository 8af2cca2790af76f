import { staffOrderEndpoints, type StaffOrder } from '@pasyal/core/contracts/staffOrders';
import { api } from './api';
import { buildMutation, buildQuery, runOnSuccess } from './buildEndpoints';

const queueApi = api.injectEndpoints({
  endpoints: builder => ({
    getQueue: buildQuery(builder, staffOrderEndpoints.getQueue, { providesTags: ['StaffQueue'] }),
  }),
});

interface TransitionLifecycle {
  dispatch: (action: ReturnType<typeof queueApi.util.updateQueryData>) => unknown;
  queryFulfilled: PromiseLike<{ data: StaffOrder }>;
}

/** Shows the result of an action before the queue is refetched, so that it is not offered twice. */
function updateCachedQueue(
  _request: unknown,
  { dispatch, queryFulfilled }: TransitionLifecycle,
): Promise<void> {
  return runOnSuccess(queryFulfilled, updatedOrder =>
    dispatch(
      queueApi.util.updateQueryData('getQueue', {}, queue => {
        queue.subOrders = queue.subOrders.map(order =>
          order.id === updatedOrder.id ? updatedOrder : order,
        );
      }),
    ),
  );
}

const TRANSITION_OPTIONS = {
  invalidatesTags: ['StaffQueue'],
  onQueryStarted: updateCachedQueue,
} as const;

export const {
  useGetQueueQuery,
  useAcceptSubOrderMutation,
  useMarkReadyMutation,
  useRejectSubOrderMutation,
  useMarkOutOfStockMutation,
  usePreviewPickupMutation,
  useCompletePickupMutation,
} = queueApi.injectEndpoints({
  endpoints: builder => ({
    acceptSubOrder: buildMutation(builder, staffOrderEndpoints.acceptSubOrder, TRANSITION_OPTIONS),
    markReady: buildMutation(builder, staffOrderEndpoints.markReady, TRANSITION_OPTIONS),
    rejectSubOrder: buildMutation(builder, staffOrderEndpoints.rejectSubOrder, TRANSITION_OPTIONS),
    markOutOfStock: buildMutation(builder, staffOrderEndpoints.markOutOfStock, TRANSITION_OPTIONS),
    previewPickup: buildMutation(builder, staffOrderEndpoints.previewPickup),
    completePickup: buildMutation(builder, staffOrderEndpoints.completePickup, TRANSITION_OPTIONS),
  }),
});
