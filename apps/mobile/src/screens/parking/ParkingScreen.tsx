import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ParkingScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Parking" />
    </Screen>
  );
}
