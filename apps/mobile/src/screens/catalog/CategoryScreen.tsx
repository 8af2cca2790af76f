import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListStoresInfiniteQuery } from '../../api/catalog';
import { CartBar } from '../../components/CartBar';
import { CATEGORIES } from '../../components/categories';
import { CoverScreen, type ScrollHandler } from '../../components/CoverScreen';
import { StoreStrip } from '../../components/StoreStrip';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { spacing } from '../../design-system/tokens/layout';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { CategoryHeader } from './CategoryHeader';
import { FilteredProductList } from './FilteredProductList';
import { InstallmentPlans } from './InstallmentPlans';
import { SearchButton } from './SearchButton';
import { Supermarket } from './Supermarket';

interface CategoryContentProps {
  category: StoreCategory;
  onScroll: ScrollHandler;
}

function CategoryContent({ category, onScroll }: CategoryContentProps): ReactNode {
  const navigation = useNavigation();
  const storesQuery = useListStoresInfiniteQuery({ mallId: useMall().id, category });
  const isFood = category === 'food';
  return (
    <FilteredProductList
      category={category}
      header={
        <>
          <CategoryHeader category={category} />
          {category === 'gadgets' && <InstallmentPlans />}
          <StoreStrip
            title={isFood ? 'Restaurants and cafés' : 'Stores'}
            stores={storesQuery.currentData?.pages[0]?.items}
            isFetching={storesQuery.isFetching}
            onSeeAll={() => navigation.navigate('StoreList', { category })}
          />
          <SectionHeader
            title={isFood ? 'On the menu' : `All ${CATEGORIES[category].label.toLowerCase()}`}
          />
        </>
      }
      onScroll={onScroll}
      onRefresh={storesQuery.refetch}
    />
  );
}

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactNode {
  const { category } = route.params;
  return (
    <CoverScreen
      key={category}
      title={CATEGORIES[category].title}
      brightness="themed"
      collapseOffset={spacing.sm}
      actions={<SearchButton category={category} />}
    >
      {onScroll => (
        <>
          {category === 'grocery' ? (
            <Supermarket onScroll={onScroll} />
          ) : (
            <CategoryContent category={category} onScroll={onScroll} />
          )}
          <CartBar />
        </>
      )}
    </CoverScreen>
  );
}
