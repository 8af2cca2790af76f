import { Box } from '@mui/material';
import { OVERDUE_MINUTES, type ListedOrder } from '@pasyal/core/contracts/admin/orders';
import { ORDER_STATUSES } from '@pasyal/core/contracts/enums';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { ORDER_MODE_LABELS, PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatNameList } from '@pasyal/core/rules/text';
import { ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { DateTimeCell } from '../components/DateTimeCell';
import { RecordName } from '../components/RecordName';
import { DateFilter, MallFilter, SearchFilter, SelectFilter, StoreFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { NUMBER_COLUMN, STATUS_COLUMN, TOTAL_COLUMN } from './orderColumns';
import { formatFulfillment, getOrderPath, STATUS_BADGES, UNPAID_BADGE } from './orderText';

const STATUS_OPTIONS = {
  unpaid: UNPAID_BADGE.label,
  overdue: `Waiting over ${OVERDUE_MINUTES} min`,
  ...Object.fromEntries(ORDER_STATUSES.map(status => [status, STATUS_BADGES[status].label])),
};

const COLUMNS: Column<ListedOrder>[] = [
  NUMBER_COLUMN,
  {
    label: 'Placed',
    sortField: 'createdAt',
    render: order => <DateTimeCell instant={order.createdAt} />,
  },
  {
    label: 'Shopper',
    render: ({ contactName, contactPhone }) => (
      <RecordName
        name={contactName ?? 'Deleted account'}
        detail={contactPhone && formatMobileNumber(contactPhone)}
      />
    ),
  },
  {
    label: 'Stores',
    render: order => <RecordName name={formatNameList(order.brandNames)} detail={order.mallName} />,
  },
  {
    label: 'Fulfillment and payment',
    render: order => (
      <RecordName
        name={formatFulfillment(order)}
        detail={PAYMENT_METHOD_LABELS[order.paymentMethod]}
      />
    ),
  },
  STATUS_COLUMN,
  TOTAL_COLUMN,
];

const FILTERS = (
  <>
    <SearchFilter label="Order or mobile number" />
    <MallFilter />
    <StoreFilter />
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 'inherit',
        width: '100%',
        '&& > *': { flexGrow: 1, maxWidth: 'none' },
      }}
    >
      <SelectFilter
        source="status"
        label="Status"
        emptyLabel="Any status"
        options={STATUS_OPTIONS}
      />
      <SelectFilter
        source="mode"
        label="Fulfillment"
        emptyLabel="Any fulfillment"
        options={ORDER_MODE_LABELS}
      />
      <SelectFilter
        source="paymentMethod"
        label="Payment"
        emptyLabel="Any payment"
        options={PAYMENT_METHOD_LABELS}
      />
      <DateFilter source="startDate" label="From" />
      <DateFilter source="endDate" label="To" />
    </Box>
  </>
);

export function OrderList(): ReactElement {
  return (
    <ListPage
      title="Orders"
      subtitle="Every delivery and pickup, in Manila time"
      columns={COLUMNS}
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={FILTERS}
      getRowPath={getOrderPath}
      empty={{
        Icon: ReceiptText,
        title: 'No orders yet',
        text: 'Orders appear here as soon as shoppers place them in the app.',
      }}
    />
  );
}
