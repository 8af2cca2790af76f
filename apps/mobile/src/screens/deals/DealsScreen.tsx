import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DealsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Deals" />
    </Screen>
  );
}
