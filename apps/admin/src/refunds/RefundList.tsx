import { Link } from '@mui/material';
import type { AdminRefund } from '@pasyal/core/contracts/admin/refunds';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { RecordName } from '../components/RecordName';
import { MallFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { getListPath } from '../lists/getListPath';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { getOrderPath } from '../orders/orderText';
import { REFUND_COLUMNS, REFUND_STATE_LABELS } from './refundColumns';

function SubjectLink({ refund: { order, ticketNo } }: { refund: AdminRefund }): ReactElement {
  const path = order ? getOrderPath(order) : getListPath('parking-tickets', { q: ticketNo ?? '' });
  return (
    <Link component={RouterLink} to={path}>
      {order ? `Order ${formatOrderNumber(order.number)}` : `Parking ticket ${ticketNo}`}
    </Link>
  );
}

const COLUMNS: Column<AdminRefund>[] = [
  {
    label: 'For',
    render: refund => (
      <RecordName name={<SubjectLink refund={refund} />} detail={refund.mallName} />
    ),
  },
  ...REFUND_COLUMNS,
];

export function RefundList(): ReactElement {
  return (
    <ListPage
      title="Refunds"
      subtitle="Money sent back for orders and parking. A failed refund is retried until it goes through."
      columns={COLUMNS}
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Order, mobile or ticket number" />
          <MallFilter />
          <SelectFilter
            source="state"
            label="Status"
            emptyLabel="Any status"
            options={REFUND_STATE_LABELS}
          />
        </>
      }
      empty={{
        Icon: Undo2,
        title: 'No refunds yet',
        text: 'When a paid order is cancelled or rejected, its refund appears here.',
      }}
    />
  );
}
