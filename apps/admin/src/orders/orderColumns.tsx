import type { ListedOrder } from '@pasyal/core/contracts/admin/orders';
import { getListedTotal } from '@pasyal/core/rules/orderAmounts';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { Amount } from '../components/Amount';
import { Badge } from '../components/Badge';
import { RecordName } from '../components/RecordName';
import type { Column } from '../lists/RecordTable';
import { getOrderBadge } from './orderText';

export const NUMBER_COLUMN: Column<ListedOrder> = {
  label: 'Order',
  render: order => <RecordName name={formatOrderNumber(order.number)} />,
};

export const STATUS_COLUMN: Column<ListedOrder> = {
  label: 'Status',
  render: order => <Badge {...getOrderBadge(order)} />,
};

export const TOTAL_COLUMN: Column<ListedOrder> = {
  label: 'Total',
  align: 'right',
  render: order => <Amount centavos={getListedTotal(order)} />,
};
