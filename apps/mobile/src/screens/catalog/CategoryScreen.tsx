import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CategoryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Category" />
    </Screen>
  );
}
