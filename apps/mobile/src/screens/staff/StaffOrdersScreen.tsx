import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState, type ReactNode } from 'react';
import { useGetStaffStoreQuery } from '../../api/inventory';
import { useGetQueueQuery } from '../../api/staffOrders';
import { CardSkeleton } from '../../components/CardSkeleton';
import { HeaderFrame } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { useServices } from '../../services/Services';
import { QueueList, type QueueStatus } from './QueueList';
import { QueueHeader } from './QueueHeader';
import { useNewOrderAlert } from './useNewOrderAlert';

/** Changes are pushed. Polling covers a network that blocks WebSockets, and the change of date. */
const POLLING_INTERVAL_MS = 60_000;

const TAB_LABELS: [QueueStatus, string][] = [
  ['pending', 'New'],
  ['accepted', 'Preparing'],
  ['ready', 'Ready'],
];

function CouponsOnlyState(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="ticket"
        tint="amber"
        title="Redeem coupons here"
        message="This mall has no delivery or pickup. When a shopper shows a coupon, scan it."
      />
    </ScreenScrollView>
  );
}

export function StaffOrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const { display } = useServices();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const storeQuery = useGetStaffStoreQuery({});
  const queueQuery = useGetQueueQuery(
    {},
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  const counts = queueQuery.currentData?.counts;
  // A mall that has just become deals-only can still have orders to finish.
  const isCouponsOnly =
    storeQuery.currentData?.fullService === false && queueQuery.currentData?.subOrders.length === 0;
  const tabs = TAB_LABELS.map(([value, label]) => ({
    value,
    label: counts?.[value] ? `${label} ${counts[value]}` : label,
  }));

  useNewOrderAlert(queueQuery.currentData);
  useEffect(() => display.keepAwake(), [display]);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([storeQuery.refetch(), queueQuery.refetch()]);
  }

  return (
    <Screen>
      <HeaderFrame>
        <QueueHeader store={storeQuery.currentData} />
        {!isCouponsOnly && <SegmentedControl options={tabs} value={status} onChange={setStatus} />}
      </HeaderFrame>
      <QueryView
        query={{ ...queueQuery, refetch: refetchQueries }}
        skeleton={<CardSkeleton height={230} hasFooter rowCount={2} count={3} />}
      >
        {queue =>
          isCouponsOnly ? (
            <CouponsOnlyState />
          ) : (
            <QueueList
              key={status}
              queue={queue}
              status={status}
              store={storeQuery.currentData}
              onRefresh={refetchQueries}
            />
          )
        }
      </QueryView>
      <BottomBar>
        <Button
          variant="secondary"
          icon={ScanLine}
          label={isCouponsOnly ? 'Scan a coupon' : 'Scan a pickup code or coupon'}
          onPress={() => navigation.navigate('StaffScanner')}
        />
      </BottomBar>
    </Screen>
  );
}
