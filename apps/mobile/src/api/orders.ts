import { orderEndpoints, type Order } from '@pasyal/core/contracts/orders';
import type { UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery, runOnSuccess } from './buildEndpoints';
import { cacheCart } from './carts';

/** Returns the action that stores `order` as the response of `getOrder`. */
function cacheOrder(order: Order): UnknownAction {
  return ordersApi.util.upsertQueryEntries([
    { endpointName: 'getOrder', arg: { orderId: order.id }, value: order },
  ]);
}

export const ordersApi = api.injectEndpoints({
  endpoints: builder => ({
    listOrders: buildPagedQuery(builder, orderEndpoints.listOrders, { providesTags: ['Orders'] }),
    getOrder: buildQuery(builder, orderEndpoints.getOrder, { providesTags: ['Orders'] }),
    placeOrder: buildMutation(builder, orderEndpoints.placeOrder, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, ({ order }) => dispatch(cacheOrder(order))),
      invalidatesTags: ['Cart', 'Coupons', 'Home', 'Orders'],
    }),
    retryPayment: buildMutation(builder, orderEndpoints.retryPayment, {
      invalidatesTags: ['Orders'],
    }),
    cancelOrder: buildMutation(builder, orderEndpoints.cancelOrder, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, order => dispatch(cacheOrder(order))),
      invalidatesTags: ['Coupons', 'Home', 'Orders'],
    }),
    reorder: buildMutation(builder, orderEndpoints.reorder, {
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, ({ cart }) => dispatch(cacheCart(cart))),
    }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  usePlaceOrderMutation,
  useRetryPaymentMutation,
  useCancelOrderMutation,
  useReorderMutation,
} = ordersApi;

/** Keeps the latest orders cached, so that they show offline even if Orders was never opened. */
export function usePrefetchOrders({ skip }: { skip: boolean }): void {
  ordersApi.endpoints.listOrders.useInfiniteQuerySubscription({ filter: 'all' }, { skip });
}
