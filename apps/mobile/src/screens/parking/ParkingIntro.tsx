import { formatPesos } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useGetParkingTariffQuery, useListParkingReceiptsInfiniteQuery } from '../../api/parking';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AmountRow } from '../../design-system/components/AmountRow';
import { LinkButton } from '../../design-system/components/LinkButton';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../design-system/components/Skeleton';
import { Text } from '../../design-system/components/Text';
import { useMall } from '../../store/hooks';
import { getBaseFeeLabel } from './getBaseFeeLabel';
import { ParkingCard } from './ParkingCard';
import { ReceiptCard } from './ReceiptCard';

const RECENT_RECEIPT_COUNT = 2;

function TariffRows(): ReactNode {
  const {
    currentData: tariff,
    isFetching,
    refetch,
  } = useGetParkingTariffQuery({ mallId: useMall().id });
  if (tariff) {
    return (
      <>
        <AmountRow label={getBaseFeeLabel(tariff)} value={formatPesos(tariff.baseFeeCentavos)} />
        <AmountRow
          label="Each hour after, or part of it"
          value={formatPesos(tariff.hourlyFeeCentavos)}
        />
      </>
    );
  }
  if (!isFetching)
    return <LinkButton label="Couldn’t load the rates. Try again" onPress={() => refetch()} />;
  return (
    <Skeleton>
      <SkeletonBlock height={19} count={2} />
    </Skeleton>
  );
}

/** What the Parking screen shows until a ticket is entered. */
export function ParkingIntro(): ReactNode {
  const navigation = useNavigation();
  const receiptsQuery = useListParkingReceiptsInfiniteQuery({});
  const receipts = receiptsQuery.data?.pages[0]?.items ?? [];
  const heading = (
    <>
      <Text variant="heading" role="heading" align="center">
        Skip the line at the cashier
      </Text>
      <Text variant="small" color="secondary" align="center">
        Scan or type the number on your ticket, pay here, and drive out.
      </Text>
    </>
  );

  return (
    <ScreenScrollView onRefresh={receiptsQuery.refetch}>
      <ParkingCard tint="amber" heading={heading}>
        <TariffRows />
      </ParkingCard>
      {receipts.length > 0 && (
        <SectionHeader
          title="Recent receipts"
          action={{ label: 'See all', onPress: () => navigation.navigate('ParkingReceipts') }}
        />
      )}
      {receipts.slice(0, RECENT_RECEIPT_COUNT).map(receipt => (
        <ReceiptCard key={receipt.id} receipt={receipt} />
      ))}
    </ScreenScrollView>
  );
}
