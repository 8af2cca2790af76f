import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StoreScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Store" />
    </Screen>
  );
}
