import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../design-system/components/EmptyState';
import { usePlaceOrder } from '../hooks/usePlaceOrder';
import { useAppSelector } from '../store/hooks';
import { ErrorNotice } from './ErrorNotice';
import { ScreenScrollView } from './ScreenScrollView';
import { SubmitButton } from './SubmitButton';

/** An empty cart after an unconfirmed order request most likely means that the order was placed. */
export function EmptyCart(): ReactNode {
  const navigation = useNavigation();
  const unconfirmedOrder = useAppSelector(state => state.cart.unconfirmedOrder);
  const { placeOrder, error } = usePlaceOrder();

  if (unconfirmedOrder) {
    return (
      <ScreenScrollView>
        <ErrorNotice error={error} />
        <EmptyState
          illustration="receipt"
          tint="amber"
          title="Your order may have gone through"
          message="The connection dropped before we could confirm it. You won’t order or pay twice."
        >
          <SubmitButton label="Find my order" onPress={() => placeOrder(unconfirmedOrder)} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="cart"
        title="Your cart is empty"
        message={
          error
            ? 'That order wasn’t placed, and you weren’t charged.'
            : 'Add from as many stores as you like. You pay one delivery fee.'
        }
        action={{
          label: 'Browse stores',
          onPress: () => navigation.dispatch(StackActions.replace('StoreList')),
        }}
      />
    </ScreenScrollView>
  );
}
