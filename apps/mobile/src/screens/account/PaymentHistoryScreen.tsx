import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PaymentHistoryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PaymentHistory" />
    </Screen>
  );
}
