import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StaffAccountScreen(): ReactNode {
  return (
    <Screen>
      <Header title="StaffAccount" />
    </Screen>
  );
}
