import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffStockScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StaffStock" />
    </Screen>
  );
}
