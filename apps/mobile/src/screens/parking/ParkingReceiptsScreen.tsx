import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ParkingReceiptsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="ParkingReceipts" />
    </Screen>
  );
}
