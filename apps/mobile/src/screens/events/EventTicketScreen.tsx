import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventTicketScreen(): ReactNode {
  return (
    <Screen>
      <Header title="EventTicket" />
    </Screen>
  );
}
