import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function GalleryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Gallery" />
    </Screen>
  );
}
