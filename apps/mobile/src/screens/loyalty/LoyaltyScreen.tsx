import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LoyaltyScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Loyalty" />
    </Screen>
  );
}
