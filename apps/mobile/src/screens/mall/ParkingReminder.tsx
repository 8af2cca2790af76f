import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatTicketNo } from '@pasyal/core/rules/parkingText';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListParkingReceiptsInfiniteQuery } from '../../api/parking';
import { Card } from '../../design-system/components/Card';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { useNow } from '../../hooks/useNow';

/** Links to the latest receipt while it still covers the exit. */
export function ParkingReminder(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const receipt = useListParkingReceiptsInfiniteQuery({}).data?.pages[0]?.items[0];
  if (!receipt?.exitBy || receipt.exitAt || new Date(receipt.exitBy) < now) return null;

  return (
    <Card>
      <ListRow
        leading={<IllustrationTile name="car" tint="green" size={48} />}
        title={`Exit by ${formatTime(receipt.exitBy)}`}
        subtitle={`Parking ticket ${formatTicketNo(receipt.ticketNo)} is paid`}
        onPress={() => navigation.navigate('ParkingReceipt', { sessionId: receipt.id })}
      />
    </Card>
  );
}
