import type { ReactNode } from 'react';
import { HeaderFrame } from '../../components/Header';
import { MallSwitcher } from '../../components/MallSwitcher';
import { Screen } from '../../components/Screen';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <HeaderFrame>
        <MallSwitcher variant="heading" />
      </HeaderFrame>
    </Screen>
  );
}
