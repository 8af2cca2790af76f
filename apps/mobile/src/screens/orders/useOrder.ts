import { ORDER_FILTERS, type Order } from '@pasyal/core/contracts/orders';
import { ordersApi, useGetOrderQuery } from '../../api/orders';
import type { QueryResult } from '../../components/QueryView';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';

const listSelectors = ORDER_FILTERS.map(filter =>
  ordersApi.endpoints.listOrders.select({ filter }),
);

/** Returns the order from the newest cached list that has it and was fetched after `minTime`. */
function selectListedOrder(state: RootState, orderId: string, minTime: number): Order | undefined {
  return (
    listSelectors
      .map(selectList => selectList(state))
      .map(({ data, fulfilledTimeStamp = 0 }) => ({ pages: data?.pages ?? [], fulfilledTimeStamp }))
      .filter(list => list.fulfilledTimeStamp > minTime)
      .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
      .flatMap(list => list.pages.flatMap(page => page.items))
      .find(order => order.id === orderId)?.details ?? undefined
  );
}

/** Lists hold recent orders whole, so one that was never opened still shows at once, and offline. */
export function useOrder(orderId: string): QueryResult<Order> {
  const query = useGetOrderQuery({ orderId });
  const isUpToDate = query.isSuccess && !query.isFetching;
  const listedOrder = useAppSelector(state =>
    isUpToDate ? undefined : selectListedOrder(state, orderId, query.fulfilledTimeStamp ?? 0),
  );
  return { ...query, currentData: listedOrder ?? query.currentData };
}
