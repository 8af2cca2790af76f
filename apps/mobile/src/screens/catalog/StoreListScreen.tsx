import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StoreListScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StoreList" />
    </Screen>
  );
}
