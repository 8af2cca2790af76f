import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReceiptScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Receipt" />
    </Screen>
  );
}
