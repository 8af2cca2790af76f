import type { ParkingSession } from '@pasyal/core/contracts/parking';
import { formatCountdown } from '@pasyal/core/rules/countdown';
import { formatDayAndTime, formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatParkedTime } from '@pasyal/core/rules/parkingText';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AmountRow } from '../../design-system/components/AmountRow';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { NotchedDivider } from '../../design-system/components/Divider';
import { Notice } from '../../design-system/components/Notice';
import { useNow } from '../../hooks/useNow';
import { LabeledValue, ParkingCard } from './ParkingCard';

interface ReceiptDetailsProps {
  receipt: ParkingSession;
  onOpenTicket: () => void;
  onRefresh: () => unknown;
}

function ReceiptRows({ receipt, now }: { receipt: ParkingSession; now: Date }): ReactNode {
  const { entryAt, exitAt, paidAt, refundedCentavos } = receipt;
  return (
    <>
      <AmountRow label="Mall" value={receipt.mallName} />
      <AmountRow label="Entered" value={formatDayAndTime(entryAt, now)} />
      <AmountRow label="Time charged" value={formatParkedTime(entryAt, receipt.quotedAt)} />
      {exitAt && <AmountRow label="Exited" value={formatDayAndTime(exitAt, now)} />}
      <NotchedDivider />
      {paidAt && <AmountRow label="Paid" value={formatDayAndTime(paidAt, now)} />}
      <AmountRow label="Paid with" value={PAYMENT_METHOD_LABELS[receipt.paymentMethod]} />
      {refundedCentavos > 0 && (
        <AmountRow kind="credit" label="Refund" value={formatPesos(refundedCentavos)} />
      )}
      {receipt.status === 'paid' && (
        <AmountRow kind="total" label="Total" value={formatPesos(receipt.feeCentavos)} />
      )}
    </>
  );
}

export function ReceiptDetails({
  receipt,
  onOpenTicket,
  onRefresh,
}: ReceiptDetailsProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow(1_000);
  const isRefunded = receipt.paymentStatus === 'refunded';
  const exitBy = receipt.exitBy && !receipt.exitAt ? new Date(receipt.exitBy) : null;
  const canExit = exitBy !== null && now <= exitBy;
  const isOverdue = exitBy !== null && now > exitBy;

  function renderHeading(): ReactNode {
    if (isRefunded)
      return <LabeledValue label="Refunded" value={formatPesos(receipt.refundedCentavos)} />;
    if (!canExit)
      return <LabeledValue label="Parking paid" value={formatPesos(receipt.feeCentavos)} />;
    return (
      <LabeledValue
        label="Time left to exit"
        value={formatCountdown(exitBy.getTime() - now.getTime())}
      />
    );
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <ParkingCard tint={isRefunded ? 'blue' : 'green'} heading={renderHeading()}>
          <ReceiptRows receipt={receipt} now={now} />
        </ParkingCard>
        {canExit && (
          <Notice
            tone="success"
            icon={CircleCheck}
            title={`Parking paid. Exit by ${formatTime(exitBy)}`}
            message="Use your parking ticket at the exit gate as usual."
          />
        )}
        {isOverdue && (
          <Notice
            tone="warning"
            icon={Timer}
            title="Your time to exit has passed"
            message="Still parked? Check your ticket. You only pay the difference, if there is one."
          />
        )}
        {receipt.refundedCentavos > 0 && (
          <Notice
            tone="info"
            title={
              isRefunded
                ? 'This payment wasn’t applied to the ticket'
                : 'You paid more than was due'
            }
            message={`${formatPesos(receipt.refundedCentavos)} goes back to the account you paid with.`}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        {isOverdue || (isRefunded && !receipt.exitAt) ? (
          <Button label="Check my ticket" onPress={onOpenTicket} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </BottomBar>
    </>
  );
}
