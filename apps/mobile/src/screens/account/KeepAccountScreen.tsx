import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function KeepAccountScreen(): ReactNode {
  return (
    <Screen>
      <Header title="KeepAccount" />
    </Screen>
  );
}
