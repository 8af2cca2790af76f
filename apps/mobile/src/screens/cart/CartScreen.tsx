import type { Cart } from '@pasyal/core/contracts/carts';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactNode } from 'react';
import { useGetCartQuery } from '../../api/carts';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EmptyCart } from '../../components/EmptyCart';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { CartContent } from './CartContent';
import { ClearCartButton } from './ClearCartButton';

function describeContents({ itemCount, groups }: Cart): string {
  return `${formatCount(itemCount, 'item')} from ${formatCount(groups.length, 'store')}`;
}

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactNode {
  const mall = useMall();
  const query = useGetCartQuery({}, { skip: !mall.fullService });
  const cart = query.currentData;

  return (
    <Screen>
      <Header
        title="Cart"
        subtitle={cart?.mall ? `${describeContents(cart)} · ${cart.mall.name}` : mall.name}
        actions={cart?.mall && <ClearCartButton itemCount={cart.itemCount} />}
      />
      {mall.fullService ? (
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={46} />
              <CardSkeleton height={74} />
              <SkeletonBlock height={78} />
              <CardSkeleton hasFooter height={154} imageSize={58} count={2} />
              <SkeletonBlock height={52} />
            </>
          }
        >
          {loadedCart =>
            loadedCart.groups.length === 0 ? (
              <EmptyCart />
            ) : (
              <CartContent cart={loadedCart} onRefresh={query.refetch} />
            )
          }
        </QueryView>
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration="mall"
            tint="amber"
            title="No delivery or pickup here yet"
            message={`${mall.name} has deals, parking and events. Choose a full-service mall to order.`}
            action={{ label: 'Switch mall', onPress: () => navigation.navigate('MallPicker') }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
