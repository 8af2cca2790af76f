import type { OrderSummary, OrderFilter } from '@pasyal/core/contracts/orders';
import { STATUSES_BY_FILTER } from '@pasyal/core/rules/orderStatus';
import { useListOrdersInfiniteQuery } from '../../api/orders';
import type { PagedQueryResult } from '../../components/PagedList';
import { useIsOffline } from '../../store/hooks';

type OrderList = PagedQueryResult<OrderSummary> & { activeCount: number };

/** Offline, it filters the list of all orders, which is the only one that the app keeps current. */
export function useOrderList(filter: OrderFilter): OrderList {
  const isOffline = useIsOffline();
  const query = useListOrdersInfiniteQuery({ filter: isOffline ? 'all' : filter });
  const activeCount = query.data?.pages[0]?.activeCount ?? 0;
  if (!isOffline || !query.currentData) return { ...query, activeCount };

  const pages = query.currentData.pages.map(page => ({
    ...page,
    items: page.items.filter(order => STATUSES_BY_FILTER[filter].includes(order.status)),
  }));
  return { ...query, activeCount, currentData: { pages } };
}
