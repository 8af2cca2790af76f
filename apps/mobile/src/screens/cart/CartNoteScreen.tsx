import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CartNoteScreen(): ReactNode {
  return (
    <Screen>
      <Header title="CartNote" />
    </Screen>
  );
}
