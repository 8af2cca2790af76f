import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PromosScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Promos" />
    </Screen>
  );
}
