import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CartScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Cart" />
    </Screen>
  );
}
