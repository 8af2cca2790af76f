import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import type { Order } from '@pasyal/core/contracts/orders';
import { formatPesos } from '@pasyal/core/rules/money';
import { REFUND_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Notice } from '../../design-system/components/Notice';

const REFUND_DESTINATIONS: Record<PaymentMethod, string> = {
  card: 'your card',
  wallet: 'your wallet',
  banking: 'your bank account',
  installment: 'your installment plan',
  cod: 'you',
};

/** Below the amount of a refund, "Cancelled" alone would read as the status of the refund. */
const REASON_MESSAGES = { ...REFUND_REASON_LABELS, cancelled: 'For the cancelled items' };

interface RefundNoticesProps {
  order: Order;
  /** Null selects the refunds that belong to no single sub-order. */
  subOrderId: string | null;
}

export function RefundNotices({ order, subOrderId }: RefundNoticesProps): ReactNode {
  const destination = REFUND_DESTINATIONS[order.paymentMethod];
  return order.refunds
    .filter(refund => refund.subOrderId === subOrderId)
    .map(({ id, amountCentavos, status, reason }) => (
      <Notice
        key={id}
        tone="info"
        icon={Undo2}
        title={
          status === 'completed'
            ? `${formatPesos(amountCentavos)} refunded to ${destination}`
            : `Refunding ${formatPesos(amountCentavos)} to ${destination}`
        }
        message={
          subOrderId && isActiveStatus(order.status)
            ? 'The rest of your order continues.'
            : REASON_MESSAGES[reason]
        }
      />
    ));
}
