import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffOrdersScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StaffOrders" />
    </Screen>
  );
}
