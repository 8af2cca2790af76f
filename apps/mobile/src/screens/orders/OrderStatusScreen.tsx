import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderStatusScreen(): ReactNode {
  return (
    <Screen>
      <Header title="OrderStatus" />
    </Screen>
  );
}
