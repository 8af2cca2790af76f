import type { RequestOf } from '@pasyal/core/contracts/endpoint';
import type { orderEndpoints } from '@pasyal/core/contracts/orders';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { cartsApi } from '../api/carts';
import { ordersApi } from '../api/orders';
import type { RequestErrorCode } from '../api/RequestError';
import { signedOut } from './sessionSlice';

/** After one of these, the server may or may not have placed the order. */
const INCONCLUSIVE_CODES: RequestErrorCode[] = [
  'OFFLINE',
  'TIMEOUT',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
  'RATE_LIMITED',
];

export type OrderRequest = RequestOf<typeof orderEndpoints.placeOrder>;

interface CartState {
  /** The quantities that are on screen and not yet saved, by variant ID. Not persisted. */
  pendingQtys: Record<string, number>;
  /** The latest order request without a conclusive response. A retry reuses its idempotency key. */
  unconfirmedOrder: OrderRequest | null;
}

const initialState: CartState = { pendingQtys: {}, unconfirmedOrder: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    qtyRequested(state, { payload }: PayloadAction<{ variantId: string; qty: number }>) {
      state.pendingQtys[payload.variantId] = payload.qty;
    },
    qtySettled(state, { payload: variantId }: PayloadAction<string>) {
      delete state.pendingQtys[variantId];
    },
  },
  extraReducers: builder => {
    const { placeOrder, reorder } = ordersApi.endpoints;
    const { setCartLine, clearCart } = cartsApi.endpoints;
    // An edited cart is another order, which needs its own key.
    const isKeyObsolete = isAnyOf(
      placeOrder.matchFulfilled,
      setCartLine.matchFulfilled,
      clearCart.matchFulfilled,
      reorder.matchFulfilled,
    );
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(placeOrder.matchPending, (state, { meta }) => {
        state.unconfirmedOrder = meta.arg.originalArgs;
      })
      .addMatcher(placeOrder.matchRejected, (state, { payload }) => {
        if (payload && !INCONCLUSIVE_CODES.includes(payload.code)) state.unconfirmedOrder = null;
      })
      .addMatcher(isKeyObsolete, state => {
        state.unconfirmedOrder = null;
      });
  },
  selectors: { selectIsCartSaving: state => Object.keys(state.pendingQtys).length > 0 },
});

export const { qtyRequested, qtySettled } = cartSlice.actions;
export const { selectIsCartSaving } = cartSlice.selectors;
