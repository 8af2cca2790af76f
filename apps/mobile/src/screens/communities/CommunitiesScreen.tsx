import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CommunitiesScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Communities" />
    </Screen>
  );
}
