import type { ReactNode } from 'react';
import { useGetCartQuery } from '../../api/carts';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { CheckoutForm } from './CheckoutForm';

const MODE_PREFIXES = { delivery: 'Delivery from', pickup: 'Pickup at' };

export function CheckoutScreen(): ReactNode {
  const query = useGetCartQuery({});
  const cart = query.currentData;
  return (
    <Screen>
      <Header
        title="Checkout"
        subtitle={cart?.mall ? `${MODE_PREFIXES[cart.mode]} ${cart.mall.name}` : undefined}
      />
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton height={198} rowCount={3} />
            <SkeletonBlock height={78} />
            <SkeletonBlock width={90} height={28} />
            <CardSkeleton height={242} rowCount={4} />
          </>
        }
      >
        {currentCart => <CheckoutForm currentCart={currentCart} />}
      </QueryView>
    </Screen>
  );
}
