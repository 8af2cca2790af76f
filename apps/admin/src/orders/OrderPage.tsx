import { Button } from '@mui/material';
import {
  adminOrderEndpoints,
  type AdminOrder,
  type AdminSubOrder,
} from '@pasyal/core/contracts/admin/orders';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { usePolledQuery } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { HandoverButton, HandoverDialog } from '../dispatch/handover';
import { formatDateTime } from '../formatDates';
import { CancelDialog } from './CancelDialog';
import { OrderDetails, OrderDetailsSkeleton } from './OrderDetails';
import { getOrderBadge } from './orderText';

const POLL_INTERVAL_MS = 10_000;

export function OrderPage(): ReactElement {
  const { id = '' } = useParams();
  const query = usePolledQuery(adminOrderEndpoints.get, { id }, POLL_INTERVAL_MS);
  const order = query.data;
  // A dialog outlives its button, so that it can report the change that removed the button.
  const [handoverOrder, setHandoverOrder] = useState<AdminOrder | null>(null);
  const [cancellation, setCancellation] = useState<{ subOrder?: AdminSubOrder } | null>(null);

  const actions = order && isActiveStatus(order.status) && (
    <>
      <Button variant="outlined" color="error" onClick={() => setCancellation({})}>
        Cancel order
      </Button>
      {order.mode === 'delivery' && (
        <HandoverButton status={order.status} onClick={() => setHandoverOrder(order)} />
      )}
    </>
  );

  return (
    <Page
      title={order ? `Order ${formatOrderNumber(order.number)}` : 'Order'}
      subtitle={order && `${order.mall.name} · ${formatDateTime(order.createdAt)}`}
      badge={order && <Badge {...getOrderBadge(order)} />}
      backPath="/orders"
      actions={actions}
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<OrderDetailsSkeleton />}>
        {data => <OrderDetails order={data} onCancel={subOrder => setCancellation({ subOrder })} />}
      </QueryView>
      {handoverOrder && (
        <HandoverDialog delivery={handoverOrder} onClose={() => setHandoverOrder(null)} />
      )}
      {order && cancellation && (
        <CancelDialog order={order} {...cancellation} onClose={() => setCancellation(null)} />
      )}
    </Page>
  );
}
