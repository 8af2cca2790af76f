import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderPlacedScreen(): ReactNode {
  return (
    <Screen>
      <Header title="OrderPlaced" />
    </Screen>
  );
}
