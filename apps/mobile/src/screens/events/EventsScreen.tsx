import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Events" />
    </Screen>
  );
}
