import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffInventoryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StaffInventory" />
    </Screen>
  );
}
