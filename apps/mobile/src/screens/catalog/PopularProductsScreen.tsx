import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PopularProductsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PopularProducts" />
    </Screen>
  );
}
