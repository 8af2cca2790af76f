import type { ReactNode } from 'react';
import { CartBar } from '../../components/CartBar';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useMall } from '../../store/hooks';
import { FilteredProductList } from './FilteredProductList';
import { SearchButton } from './SearchButton';

export function PopularProductsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Popular in this mall" subtitle={useMall().name} actions={<SearchButton />} />
      <FilteredProductList />
      <CartBar />
    </Screen>
  );
}
