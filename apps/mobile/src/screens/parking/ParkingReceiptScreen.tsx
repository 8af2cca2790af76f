import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ParkingReceiptScreen(): ReactNode {
  return (
    <Screen>
      <Header title="ParkingReceipt" />
    </Screen>
  );
}
