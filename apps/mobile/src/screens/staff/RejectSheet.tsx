import { STAFF_REJECTION_REASONS } from '@pasyal/core/contracts/orders';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useRejectSubOrderMutation } from '../../api/staffOrders';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SubmitButton } from '../../components/SubmitButton';
import { ChoiceRow } from '../../design-system/components/ListRow';
import { Sheet } from '../../design-system/components/Sheet';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useToast } from '../../design-system/components/Toast';
import type { OrderSheetProps } from './OrderSheetProps';

type RejectionReason = (typeof STAFF_REJECTION_REASONS)[number];

const REASON_ROWS: Record<RejectionReason, { icon: LucideIcon; title: string }> = {
  storeBusy: { icon: Flame, title: 'We’re too busy' },
  storeClosing: { icon: Clock, title: 'We’re closing' },
  cannotFulfill: { icon: Ban, title: 'We can’t prepare this order' },
};

export function RejectSheet({ order, isOpen, onClose }: OrderSheetProps): ReactNode {
  const showToast = useToast();
  const [rejectSubOrder, { error }] = useRejectSubOrderMutation();
  const [reason, setReason] = useState<RejectionReason>();
  const orderNumber = formatOrderNumber(order.orderNumber);

  async function submitRejection(): Promise<void> {
    if (!reason || (await rejectSubOrder({ subOrderId: order.id, reason })).error) return;
    showToast(`Order ${orderNumber} rejected`);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={`Reject order ${orderNumber}?`} onClose={onClose}>
      <Text color="secondary">
        The shopper sees your reason and doesn’t pay for your items. This can’t be undone.
      </Text>
      <Column role="radiogroup" gap="md">
        {STAFF_REJECTION_REASONS.map(value => (
          <ChoiceRow
            key={value}
            {...REASON_ROWS[value]}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Column>
      <ErrorNotice error={error} />
      <SubmitButton
        variant="danger"
        label="Reject order"
        disabledReason={reason ? undefined : 'Choose a reason'}
        onPress={submitRejection}
      />
    </Sheet>
  );
}
