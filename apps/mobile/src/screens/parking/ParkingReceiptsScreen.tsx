import type { ParkingSession } from '@pasyal/core/contracts/parking';
import type { ReactNode } from 'react';
import { useListParkingReceiptsInfiniteQuery } from '../../api/parking';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import type { ScreenProps } from '../../navigation/params';
import { ReceiptCard } from './ReceiptCard';

function renderReceipt(receipt: ParkingSession): ReactNode {
  return <ReceiptCard receipt={receipt} />;
}

export function ParkingReceiptsScreen({ navigation }: ScreenProps<'ParkingReceipts'>): ReactNode {
  const query = useListParkingReceiptsInfiniteQuery({});
  return (
    <Screen>
      <Header title="Parking receipts" />
      <PagedList
        query={query}
        renderItem={renderReceipt}
        skeleton={<CardSkeleton height={79} imageSize={48} count={5} />}
        emptyState={
          <EmptyState
            illustration="receipt"
            title="No receipts yet"
            message="Pay for parking in the app and your receipts will be here."
            action={{ label: 'Pay parking', onPress: () => navigation.popTo('Parking') }}
          />
        }
      />
    </Screen>
  );
}
