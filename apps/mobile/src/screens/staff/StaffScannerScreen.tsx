import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffScannerScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StaffScanner" />
    </Screen>
  );
}
