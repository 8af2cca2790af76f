import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LoyaltyHistoryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="LoyaltyHistory" />
    </Screen>
  );
}
