import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CartDiscountsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="CartDiscounts" />
    </Screen>
  );
}
