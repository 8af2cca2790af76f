import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MyCouponsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="MyCoupons" />
    </Screen>
  );
}
