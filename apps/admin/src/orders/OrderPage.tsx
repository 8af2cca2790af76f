import { Box, Button, Stack } from '@mui/material';
import {
  adminOrderEndpoints,
  type AdminOrder,
  type AdminSubOrder,
} from '@pasyal/core/contracts/admin/orders';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { usePolledQuery } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { HandoverButton, HandoverDialog } from '../dispatch/handover';
import { formatDateTime } from '../formatDates';
import { BillSection } from './BillSection';
import { CancelDialog } from './CancelDialog';
import { FulfillmentSection } from './FulfillmentSection';
import { getOrderBadge } from './orderText';
import { PaymentsSection, RefundsSection } from './paymentSections';
import { SubOrderSection } from './SubOrderSection';
import { TimelineSection } from './TimelineSection';

const POLL_INTERVAL_MS = 10_000;

function OrderDetails({ order, notice }: { order: AdminOrder; notice: ReactNode }): ReactElement {
  // A dialog outlives its button, so that it can report a change that removed the button.
  const [handoverOrder, setHandoverOrder] = useState<AdminOrder | null>(null);
  const [cancellation, setCancellation] = useState<{ subOrder?: AdminSubOrder } | null>(null);

  const actions = isActiveStatus(order.status) && (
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
      title={`Order ${formatOrderNumber(order.number)}`}
      subtitle={`${order.mall.name} · ${formatDateTime(order.createdAt)}`}
      badge={<Badge {...getOrderBadge(order)} />}
      backPath="/orders"
      actions={actions}
    >
      {notice}
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 350px' },
        }}
      >
        <Stack spacing={2}>
          {order.subOrders.map(subOrder => (
            <SubOrderSection
              key={subOrder.id}
              order={order}
              subOrder={subOrder}
              onCancel={() => setCancellation({ subOrder })}
            />
          ))}
          <BillSection order={order} />
          {order.payments.length > 0 && <PaymentsSection payments={order.payments} />}
          {order.refunds.length > 0 && <RefundsSection refunds={order.refunds} />}
        </Stack>
        <Stack spacing={2}>
          <FulfillmentSection order={order} />
          <TimelineSection order={order} />
        </Stack>
      </Box>
      {handoverOrder && (
        <HandoverDialog delivery={handoverOrder} onClose={() => setHandoverOrder(null)} />
      )}
      {cancellation && (
        <CancelDialog order={order} {...cancellation} onClose={() => setCancellation(null)} />
      )}
    </Page>
  );
}

export function OrderPage(): ReactElement {
  const { id = '' } = useParams();
  const query = usePolledQuery(adminOrderEndpoints.get, { id }, POLL_INTERVAL_MS);
  if (query.data)
    return <OrderDetails key={id} order={query.data} notice={<StaleDataNotice query={query} />} />;
  return (
    <Page title="Order" backPath="/orders">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
