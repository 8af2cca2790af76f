import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Event" />
    </Screen>
  );
}
