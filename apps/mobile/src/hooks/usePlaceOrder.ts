import { CommonActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { usePlaceOrderMutation } from '../api/orders';
import type { OrderRequest } from '../store/cartSlice';
import { useAppSelector } from '../store/hooks';
import { usePaymentPage } from './usePaymentPage';

interface OrderPlacement {
  placeOrder: (request: Omit<OrderRequest, 'idempotencyKey'>) => Promise<void>;
  /** True during the request, and after a success until the screen has closed. */
  isPlacing: boolean;
  error: unknown;
}

/** Places the order, or finds the one that an unconfirmed request placed, and opens it. */
export function usePlaceOrder(): OrderPlacement {
  const navigation = useNavigation();
  const openPaymentPage = usePaymentPage();
  const unconfirmedKey = useAppSelector(state => state.cart.unconfirmedOrder?.idempotencyKey);
  const [sendOrder, { isLoading, isSuccess, error }] = usePlaceOrderMutation();

  /** Keeps only the tabs below the order, so that back never returns to Checkout. */
  function openOrder(orderId: string): void {
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          ...routes.slice(0, 1).map(({ key, name }) => ({ key, name })),
          { name: 'OrderStatus', params: { orderId, isNew: true } },
        ],
      }),
    );
  }

  const placeOrder: OrderPlacement['placeOrder'] = async request => {
    const { data } = await sendOrder({ ...request, idempotencyKey: unconfirmedKey ?? nanoid() });
    if (!data) return;
    openOrder(data.order.id);
    if (data.redirectUrl) await openPaymentPage(data.redirectUrl);
  };
  return { placeOrder, isPlacing: isLoading || isSuccess, error };
}
