import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MallScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Mall" />
    </Screen>
  );
}
