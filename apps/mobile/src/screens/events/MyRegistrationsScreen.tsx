import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MyRegistrationsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="MyRegistrations" />
    </Screen>
  );
}
