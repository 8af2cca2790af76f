import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PromoScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Promo" />
    </Screen>
  );
}
