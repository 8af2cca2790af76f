import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CheckoutScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Checkout" />
    </Screen>
  );
}
