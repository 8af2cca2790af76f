import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CommunityScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Community" />
    </Screen>
  );
}
