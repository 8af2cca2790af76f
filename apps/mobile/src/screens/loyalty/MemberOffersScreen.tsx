import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MemberOffersScreen(): ReactNode {
  return (
    <Screen>
      <Header title="MemberOffers" />
    </Screen>
  );
}
