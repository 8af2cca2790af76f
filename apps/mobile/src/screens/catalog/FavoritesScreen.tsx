import type { ReactNode } from 'react';
import { useListFavoritesInfiniteQuery } from '../../api/favorites';
import { CartBar } from '../../components/CartBar';
import { Header } from '../../components/Header';
import { ProductList } from '../../components/ProductList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import type { ScreenProps } from '../../navigation/params';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>): ReactNode {
  const query = useListFavoritesInfiniteQuery({});
  return (
    <Screen>
      <Header title="Favorites" subtitle="From every mall" />
      <ProductList
        query={query}
        emptyState={
          <EmptyState
            illustration="heart"
            tint="red"
            title="No favorites yet"
            message="Tap the heart on anything you love, and we’ll keep it here."
            action={{
              label: 'See what’s popular',
              onPress: () => navigation.navigate('PopularProducts'),
            }}
          />
        }
      />
      <CartBar />
    </Screen>
  );
}
