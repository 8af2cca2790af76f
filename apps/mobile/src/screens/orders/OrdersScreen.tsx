import { ORDER_FILTERS, type OrderSummary, type OrderFilter } from '@pasyal/core/contracts/orders';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { useMall } from '../../store/hooks';
import { OrderCard } from './OrderCard';
import { useOrderList } from './useOrderList';

const FILTER_TEXTS: Record<OrderFilter, { label: string; title: string; message: string }> = {
  all: {
    label: 'All',
    title: 'No orders yet',
    message: 'Order from as many stores as you like, and follow it all here.',
  },
  active: {
    label: 'Active',
    title: 'Nothing on the way',
    message: 'Orders that are being prepared or delivered show up here.',
  },
  completed: {
    label: 'Completed',
    title: 'No completed orders',
    message: 'Delivered and picked-up orders are kept here with their receipts.',
  },
  cancelled: {
    label: 'Cancelled',
    title: 'No cancelled orders',
    message: 'If an order is ever cancelled, you’ll find its refund here.',
  },
};

function renderOrder(order: OrderSummary): ReactNode {
  return <OrderCard order={order} />;
}

export function OrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const mall = useMall();
  const [selectedFilter, setSelectedFilter] = useState<OrderFilter>('all');
  const query = useOrderList(selectedFilter);
  const { activeCount } = query;
  const emptyAction = mall.fullService
    ? { label: 'Browse stores', onPress: () => navigation.navigate('StoreList') }
    : { label: 'Find a mall that delivers', onPress: () => navigation.navigate('MallPicker') };

  function getFilterLabel(filter: OrderFilter): string {
    const { label } = FILTER_TEXTS[filter];
    return filter === 'active' && activeCount > 0 ? `${label} ${activeCount}` : label;
  }

  return (
    <Screen>
      <Header kind="root" title="Orders">
        <HorizontalScroll>
          {ORDER_FILTERS.map(filter => (
            <Chip
              key={filter}
              label={getFilterLabel(filter)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </HorizontalScroll>
      </Header>
      <PagedList
        key={selectedFilter}
        query={query}
        renderItem={renderOrder}
        skeleton={<CardSkeleton hasFooter height={176} count={3} />}
        emptyState={
          <EmptyState
            illustration="parcel"
            tint="amber"
            title={FILTER_TEXTS[selectedFilter].title}
            message={FILTER_TEXTS[selectedFilter].message}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
