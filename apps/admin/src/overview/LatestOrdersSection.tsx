import { Button, Link } from '@mui/material';
import type { ListedOrder } from '@pasyal/core/contracts/admin/orders';
import type { Overview } from '@pasyal/core/contracts/admin/reports';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatNameList } from '@pasyal/core/rules/text';
import { ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { EmptyState } from '../components/EmptyState';
import { RecordName } from '../components/RecordName';
import { Section } from '../components/Section';
import { getListPath } from '../lists/getListPath';
import { RecordTable, type Column } from '../lists/RecordTable';
import { NUMBER_COLUMN, STATUS_COLUMN, TOTAL_COLUMN } from '../orders/orderColumns';
import { formatFulfillment, getOrderPath } from '../orders/orderText';
import { formatRecentTime } from './formatRecentTime';

function buildColumns(now: string): Column<ListedOrder>[] {
  return [
    NUMBER_COLUMN,
    {
      label: 'Placed',
      render: order => <RecordName name={formatRecentTime(order.createdAt, now)} />,
    },
    { label: 'Stores', render: order => <RecordName name={formatNameList(order.brandNames)} /> },
    { label: 'Fulfillment', render: order => <RecordName name={formatFulfillment(order)} /> },
    {
      label: 'Payment',
      render: order => <RecordName name={PAYMENT_METHOD_LABELS[order.paymentMethod]} />,
    },
    STATUS_COLUMN,
    TOTAL_COLUMN,
  ];
}

interface Props {
  overview: Overview;
  mallId: string | undefined;
}

export function LatestOrdersSection({
  overview: { latestOrders, now },
  mallId,
}: Props): ReactElement {
  if (latestOrders.length === 0)
    return (
      <Section title="Latest orders">
        <EmptyState
          Icon={ReceiptText}
          title="No orders yet"
          text="Shoppers can order once a full-service mall has an open store with products."
        >
          <Button variant="contained" component={RouterLink} to="/malls">
            Set up your malls
          </Button>
        </EmptyState>
      </Section>
    );

  const listLink = (
    <Link component={RouterLink} to={getListPath('orders', { mallId })} variant="body2">
      View all
    </Link>
  );
  return (
    <Section title="Latest orders" action={listLink} disablePadding>
      <RecordTable
        label="Latest orders"
        rows={latestOrders}
        columns={buildColumns(now)}
        getRowPath={getOrderPath}
      />
    </Section>
  );
}
