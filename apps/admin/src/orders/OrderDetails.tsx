import { Box, Stack } from '@mui/material';
import type { AdminOrder, AdminSubOrder } from '@pasyal/core/contracts/admin/orders';
import type { ReactElement } from 'react';
import { CardSkeleton } from '../components/CardSkeleton';
import { BillSection } from './BillSection';
import { FulfillmentSection } from './FulfillmentSection';
import { PaymentsSection, RefundsSection } from './paymentSections';
import { SubOrderSection } from './SubOrderSection';
import { TimelineSection } from './TimelineSection';

const COLUMNS_STYLE = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 350px' },
};

interface Props {
  order: AdminOrder;
  onCancel: (subOrder: AdminSubOrder) => void;
}

export function OrderDetails({ order, onCancel }: Props): ReactElement {
  return (
    <Box sx={COLUMNS_STYLE}>
      <Stack spacing={2}>
        {order.subOrders.map(subOrder => (
          <SubOrderSection
            key={subOrder.id}
            order={order}
            subOrder={subOrder}
            onCancel={() => onCancel(subOrder)}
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
  );
}

export function OrderDetailsSkeleton(): ReactElement {
  return (
    <Box role="progressbar" aria-label="Loading" sx={COLUMNS_STYLE}>
      <CardSkeleton height={210} />
      <CardSkeleton height={210} />
      <CardSkeleton height={260} />
      <CardSkeleton height={260} />
    </Box>
  );
}
