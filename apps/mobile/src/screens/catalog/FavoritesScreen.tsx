import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FavoritesScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Favorites" />
    </Screen>
  );
}
