import type { CartLine } from '@pasyal/core/contracts/carts';
import { createSelector, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { cartsApi } from '../api/carts';
import { qtyRequested, qtySettled } from './cartSlice';
import type { RootState } from './createStore';

const selectCartQuery = cartsApi.endpoints.getCart.select({});

const selectLinesByVariantId = createSelector(
  (state: RootState) => selectCartQuery(state).data?.groups,
  (groups = []) =>
    new Map(groups.flatMap(group => group.lines).map(line => [line.variantId, line])),
);

export function selectCartLine(state: RootState, variantId: string): CartLine | undefined {
  return selectLinesByVariantId(state).get(variantId);
}

/** Includes a change that is still being saved. */
export function selectLineQty(state: RootState, variantId: string): number {
  return state.cart.pendingQtys[variantId] ?? selectCartLine(state, variantId)?.qty ?? 0;
}

/** Includes the changes that are still being saved. */
export function selectCartItemCount(state: RootState): number {
  const variantIds = new Set([
    ...selectLinesByVariantId(state).keys(),
    ...Object.keys(state.cart.pendingQtys),
  ]);
  return [...variantIds].reduce((count, variantId) => count + selectLineQty(state, variantId), 0);
}

/**
 * Shows `qty` at once and saves it. Taps during a request are combined into one further request.
 * Rejects with the RequestError, after restoring the saved quantity.
 */
export function changeLineQty(
  variantId: string,
  qty: number,
  replaceCart = false,
): ThunkAction<Promise<void>, RootState, unknown, UnknownAction> {
  return async (dispatch, getState) => {
    const isSaving = variantId in getState().cart.pendingQtys;
    dispatch(qtyRequested({ variantId, qty }));
    if (isSaving) return;
    try {
      let nextQty: number | undefined = qty;
      while (nextQty !== undefined) {
        const request = { variantId, qty: nextQty, replaceCart };
        await dispatch(cartsApi.endpoints.setCartLine.initiate(request, { track: false })).unwrap();
        const pendingQty = getState().cart.pendingQtys[variantId];
        nextQty = pendingQty === nextQty ? undefined : pendingQty;
      }
    } finally {
      dispatch(qtySettled(variantId));
    }
  };
}
