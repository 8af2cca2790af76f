import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ParkingScannerScreen(): ReactNode {
  return (
    <Screen>
      <Header title="ParkingScanner" />
    </Screen>
  );
}
