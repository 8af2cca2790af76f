import type { ParkingPaymentMethod, ParkingQuote } from '@pasyal/core/contracts/parking';
import { formatDayAndTime, formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { EXIT_MINUTES_AFTER_PAYMENT } from '@pasyal/core/rules/parkingFee';
import { formatParkedTime } from '@pasyal/core/rules/parkingText';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useStartParkingPaymentMutation } from '../../api/parking';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PaymentMethodRow } from '../../components/PaymentMethodRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { AmountRow } from '../../design-system/components/AmountRow';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { NotchedDivider } from '../../design-system/components/Divider';
import { Notice } from '../../design-system/components/Notice';
import { usePaymentPage } from '../../hooks/usePaymentPage';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { getBaseFeeLabel } from './getBaseFeeLabel';
import { LabeledValue, ParkingCard } from './ParkingCard';

function QuoteCard({ quote }: { quote: ParkingQuote }): ReactNode {
  const { tariff, extraHours, paidCentavos, amountDueCentavos } = quote;
  const isDue = amountDueCentavos > 0;
  return (
    <ParkingCard
      tint={isDue ? 'amber' : 'green'}
      heading={<LabeledValue label="Amount due" value={formatPesos(amountDueCentavos)} />}
    >
      <AmountRow label="Entered" value={formatDayAndTime(quote.entryAt, quote.quotedAt)} />
      <AmountRow label="Time parked" value={formatParkedTime(quote.entryAt, quote.quotedAt)} />
      <NotchedDivider />
      {isDue ? (
        <>
          <AmountRow label={getBaseFeeLabel(tariff)} value={formatPesos(tariff.baseFeeCentavos)} />
          {extraHours > 0 && (
            <AmountRow
              label={formatCount(extraHours, 'more hour')}
              value={formatPesos(quote.extraFeeCentavos)}
            />
          )}
          {paidCentavos > 0 && (
            <AmountRow kind="credit" label="Already paid" value={formatPesos(-paidCentavos)} />
          )}
        </>
      ) : (
        <AmountRow label="Paid so far" value={formatPesos(paidCentavos)} />
      )}
    </ParkingCard>
  );
}

interface TicketProps {
  quote: ParkingQuote;
  onRefresh: () => unknown;
}

export function PaidTicket({ quote, onRefresh }: TicketProps): ReactNode {
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <QuoteCard quote={quote} />
      <Notice
        tone="success"
        icon={CircleCheck}
        title={quote.paidCentavos > 0 ? 'This ticket is already paid' : 'Nothing to pay yet'}
        message={
          quote.exitBy
            ? `Use it at the exit by ${formatTime(quote.exitBy)}.`
            : 'You can exit now. Staying longer may add to the fee.'
        }
      />
    </ScreenScrollView>
  );
}

export function UnpaidTicket({ quote, onRefresh }: TicketProps): ReactNode {
  const mallId = useMall().id;
  const navigation = useNavigation<ScreenProps<'Parking'>['navigation']>();
  const openPaymentPage = usePaymentPage();
  const [startPayment, { error }] = useStartParkingPaymentMutation();
  const [selectedMethod, setSelectedMethod] = useState<ParkingPaymentMethod>('wallet');
  const canPay = quote.paymentMethods.length > 0;

  async function payTicket(): Promise<void> {
    const { data: payment } = await startPayment({
      mallId,
      ticketNo: quote.ticketNo,
      method: selectedMethod,
      expectedAmountCentavos: quote.amountDueCentavos,
    });
    if (!payment) return;
    // The receipt opens first, so the shopper finds it with or without the page's return link.
    navigation.replace('ParkingReceipt', { sessionId: payment.sessionId });
    await openPaymentPage(payment.redirectUrl);
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <QuoteCard quote={quote} />
        {canPay && (
          <>
            <Notice
              tone="info"
              icon={Timer}
              title={`You have ${EXIT_MINUTES_AFTER_PAYMENT} minutes to exit after paying`}
            />
            <Card role="radiogroup" aria-label="Payment method">
              {quote.paymentMethods.map(method => (
                <PaymentMethodRow
                  key={method}
                  method={method}
                  isSelected={method === selectedMethod}
                  onPress={() => setSelectedMethod(method)}
                />
              ))}
            </Card>
          </>
        )}
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        <SubmitButton
          icon={Lock}
          label={`Pay ${formatPesos(quote.amountDueCentavos)}`}
          disabledReason={canPay ? undefined : 'Online payment is off. Please pay the cashier.'}
          onPress={payTicket}
        />
      </BottomBar>
    </>
  );
}
