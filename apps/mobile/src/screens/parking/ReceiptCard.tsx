import type { ParkingSession } from '@pasyal/core/contracts/parking';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PaymentCard } from '../../components/PaymentCard';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { useNow } from '../../hooks/useNow';

export function ReceiptCard({ receipt }: { receipt: ParkingSession }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <PaymentCard
      leading={<IllustrationTile name="car" tint="amber" size={48} />}
      title={receipt.mallName}
      caption={formatDayAndTime(receipt.paidAt ?? receipt.quotedAt, now)}
      amountCentavos={receipt.feeCentavos}
      badge={
        receipt.status === 'paid'
          ? { tone: 'success', label: 'Paid' }
          : { tone: 'info', label: 'Refunded' }
      }
      onPress={() => navigation.navigate('ParkingReceipt', { sessionId: receipt.id })}
    />
  );
}
