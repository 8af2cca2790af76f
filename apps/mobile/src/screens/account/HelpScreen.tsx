import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HelpScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Help" />
    </Screen>
  );
}
