import type { Order } from '@pasyal/core/contracts/orders';
import { DIRECT_PAYMENT_METHODS } from '@pasyal/core/contracts/payments';
import { formatCountdown } from '@pasyal/core/rules/countdown';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useRetryPaymentMutation } from '../../api/orders';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PaymentMethodRow } from '../../components/PaymentMethodRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { EmptyState } from '../../design-system/components/EmptyState';
import { Icon } from '../../design-system/components/Icon';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Sheet } from '../../design-system/components/Sheet';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { usePaymentPage } from '../../hooks/usePaymentPage';
import { CancelOrderButton } from './CancelOrderButton';

const FAILED_CONTENT = {
  illustration: 'card',
  tint: 'red',
  title: 'Your payment didn’t go through',
  message: 'You weren’t charged.',
  actionLabel: 'Retry payment',
} as const;

const PENDING_CONTENT = {
  illustration: 'hourglass',
  tint: 'amber',
  title: 'Waiting for your payment',
  message: 'Just paid? This updates in a moment.',
  actionLabel: 'Pay now',
} as const;

interface PaymentDueProps {
  order: Order;
  dueAt: string;
  onRefresh: () => unknown;
}

export function PaymentDue({ order, dueAt, onRefresh }: PaymentDueProps): ReactNode {
  const styles = useStyles();
  const now = useNow(1_000);
  const openPaymentPage = usePaymentPage();
  const [retryPayment, { error }] = useRetryPaymentMutation();
  const [newMethod, setNewMethod] = useState<(typeof DIRECT_PAYMENT_METHODS)[number]>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMethod = newMethod ?? order.paymentMethod;
  const remainingMs = Math.max(0, Date.parse(dueAt) - now.getTime());
  const { actionLabel, message, ...content } =
    order.paymentStatus === 'failed' ? FAILED_CONTENT : PENDING_CONTENT;

  async function startPayment(): Promise<void> {
    const { data } = await retryPayment({ orderId: order.id, paymentMethod: newMethod });
    if (data) await openPaymentPage(data.redirectUrl);
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <EmptyState
          {...content}
          message={`${message} We’re holding your items until ${formatTime(dueAt)}.`}
        >
          <Row accessible role="timer" style={styles.countdown}>
            <Icon icon={Timer} color="warning" size={16} />
            <Text variant="bodyBold" color="warning">
              <Text variant="price" color="warning">
                {formatCountdown(remainingMs)}
              </Text>{' '}
              left
            </Text>
          </Row>
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        {!order.installment && (
          <LinkButton
            label={`Pay with: ${PAYMENT_METHOD_LABELS[selectedMethod]}`}
            trailingIcon={ChevronDown}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <SubmitButton
          label={`${actionLabel} · ${formatPesos(order.total)}`}
          disabledReason={
            remainingMs === 0 ? 'Time’s up, so we’re cancelling this order.' : undefined
          }
          onPress={startPayment}
        />
        <CancelOrderButton order={order} />
      </BottomBar>
      <Sheet isOpen={isSheetOpen} title="Pay with" onClose={() => setIsSheetOpen(false)}>
        {DIRECT_PAYMENT_METHODS.map(method => (
          <PaymentMethodRow
            key={method}
            method={method}
            isSelected={method === selectedMethod}
            onPress={() => {
              setNewMethod(method);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  countdown: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.tone.warning,
  },
}));
