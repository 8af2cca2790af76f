import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ProductScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Product" />
    </Screen>
  );
}
