import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LegalScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Legal" />
    </Screen>
  );
}
