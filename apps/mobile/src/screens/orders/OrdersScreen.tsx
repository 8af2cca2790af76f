import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrdersScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Orders" />
    </Screen>
  );
}
