import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Profile" />
    </Screen>
  );
}
