import type { OrderStatus } from '@pasyal/core/contracts/enums';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { formatCount } from '@pasyal/core/rules/text';
import type { ComponentProps, ReactNode } from 'react';
import { useCompletePickupMutation, useMarkReadyMutation } from '../../api/staffOrders';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SubmitButton } from '../../components/SubmitButton';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { Notice } from '../../design-system/components/Notice';
import { Sheet } from '../../design-system/components/Sheet';
import { CounterSuccess } from './CounterSuccess';
import type { OrderSheetProps } from './OrderSheetProps';
import { StaffOrderLine } from './StaffOrderLine';

const REFUSALS: Record<Exclude<OrderStatus, 'ready'>, ComponentProps<typeof Notice>> = {
  pending: {
    tone: 'warning',
    title: 'Not accepted yet',
    message: 'Accept it under New and mark it ready, then scan again.',
  },
  accepted: {
    tone: 'warning',
    title: 'Not ready yet',
    message: 'If everything is packed, mark it ready.',
  },
  out_for_delivery: { tone: 'error', title: 'This order is with the rider' },
  completed: { tone: 'error', title: 'Already picked up', message: 'Don’t hand it over again.' },
  cancelled: { tone: 'error', title: 'This order was cancelled', message: 'Don’t hand it over.' },
  rejected: { tone: 'error', title: 'This order was rejected', message: 'Don’t hand it over.' },
};

interface PickupSheetProps extends OrderSheetProps {
  pickupCode: string;
}

export function PickupSheet({
  order: scannedOrder,
  pickupCode,
  isOpen,
  onClose,
}: PickupSheetProps): ReactNode {
  const [markReady, { data: readyOrder, error: readyError }] = useMarkReadyMutation();
  const [completePickup, { error: pickupError, isSuccess }] = useCompletePickupMutation();
  const order = readyOrder ?? scannedOrder;
  const unitCount = order.lines.reduce(
    (count, line) => count + (line.outOfStock ? 0 : line.qty),
    0,
  );
  const items = formatCount(unitCount, 'item');

  return (
    <Sheet
      isOpen={isOpen}
      title={`Order ${formatOrderNumber(order.orderNumber)}`}
      onClose={onClose}
    >
      {order.status !== 'ready' && <Notice {...REFUSALS[order.status]} />}
      <Card>
        <ListRow
          leading={<IllustrationTile name="bags" tint="blue" size={48} />}
          title={order.contactName ?? 'Shopper'}
          subtitle={order.status === 'ready' ? `${items} · Paid, nothing to collect` : items}
        />
        <Divider />
        {order.lines.map(line => (
          <StaffOrderLine key={line.id} line={line} />
        ))}
      </Card>
      <ErrorNotice error={readyError ?? pickupError} />
      {order.status === 'accepted' && (
        <SubmitButton label="Mark ready" onPress={() => markReady({ subOrderId: order.id })} />
      )}
      {order.status === 'ready' && !isSuccess && (
        <SubmitButton
          label="Confirm pickup"
          onPress={() => completePickup({ pickupCode, subOrderId: order.id })}
        />
      )}
      {isSuccess && (
        <CounterSuccess
          title="Pickup confirmed"
          message={`Hand over the ${items} above.`}
          onScanNext={onClose}
        />
      )}
    </Sheet>
  );
}
