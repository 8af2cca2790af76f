import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen>
      <Header title="DeleteAccount" />
    </Screen>
  );
}
