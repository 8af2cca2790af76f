import { cartEndpoints, type Cart } from '@pasyal/core/contracts/carts';
import { buildRequest, type Endpoint, type RequestOf } from '@pasyal/core/contracts/endpoint';
import type { UnknownAction } from '@reduxjs/toolkit';
import type {
  BaseQueryApi,
  EndpointBuilder,
  MutationDefinition,
} from '@reduxjs/toolkit/query/react';
import { api, type Tag } from './api';
import { baseQuery, type BaseQuery } from './baseQuery';
import { buildQuery, runOnSuccess } from './buildEndpoints';
import type { RequestError } from './RequestError';

type CartResult = { data: Cart } | { error: RequestError };

const DISCOUNTS_TAG = { type: 'Cart', id: 'discounts' } as const;

let lastRequest: Promise<unknown> = Promise.resolve();

/** Each response holds the whole cart, so requests are sent one at a time to keep them in order. */
function enqueueRequest<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  queryApi: BaseQueryApi,
): Promise<CartResult> {
  lastRequest = lastRequest.then(() => baseQuery(buildRequest(endpoint, request), queryApi, {}));
  return lastRequest as Promise<CartResult>;
}

/** Returns the action that stores `cart` as the response of `getCart`. */
export function cacheCart(cart: Cart): UnknownAction {
  return cartsApi.util.upsertQueryEntries([{ endpointName: 'getCart', arg: {}, value: cart }]);
}

function buildCartMutation<E extends Endpoint>(
  builder: EndpointBuilder<BaseQuery, Tag, 'api'>,
  endpoint: E,
): MutationDefinition<RequestOf<E>, BaseQuery, Tag, Cart, 'api'> {
  return builder.mutation<Cart, RequestOf<E>>({
    queryFn: (request, queryApi) => enqueueRequest(endpoint, request, queryApi),
    onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
      runOnSuccess(queryFulfilled, cart => dispatch(cacheCart(cart))),
    invalidatesTags: [DISCOUNTS_TAG],
  });
}

export const cartsApi = api.injectEndpoints({
  endpoints: builder => ({
    getCart: builder.query<Cart, RequestOf<typeof cartEndpoints.getCart>>({
      queryFn: (request, queryApi) => enqueueRequest(cartEndpoints.getCart, request, queryApi),
      providesTags: ['Cart'],
    }),
    setCartLine: buildCartMutation(builder, cartEndpoints.setCartLine),
    updateCart: buildCartMutation(builder, cartEndpoints.updateCart),
    clearCart: buildCartMutation(builder, cartEndpoints.clearCart),
    listDiscountOptions: buildQuery(builder, cartEndpoints.listDiscountOptions, {
      providesTags: [DISCOUNTS_TAG, 'Coupons'],
    }),
  }),
});

export const {
  useGetCartQuery,
  useLazyGetCartQuery,
  useSetCartLineMutation,
  useUpdateCartMutation,
  useClearCartMutation,
  useListDiscountOptionsQuery,
} = cartsApi;
