import type { StaffStore } from '@pasyal/core/contracts/inventory';
import type { StaffOrder, StaffQueue } from '@pasyal/core/contracts/staffOrders';
import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState, type EmptyStateProps } from '../../design-system/components/EmptyState';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Column } from '../../design-system/components/Stack';
import { spacing } from '../../design-system/tokens/layout';
import { useScrollProps } from '../../hooks/useScrollProps';
import { OutOfStockSheet } from './OutOfStockSheet';
import { QueueNotice } from './QueueNotice';
import { RejectSheet } from './RejectSheet';
import { StaffOrderCard } from './StaffOrderCard';
import { useAdvanceOrder } from './useAdvanceOrder';

export type QueueStatus = keyof StaffQueue['counts'];

const EMPTY_STATES: Record<QueueStatus, EmptyStateProps> = {
  pending: {
    illustration: 'bell',
    tint: 'amber',
    title: 'No new orders',
    message: 'Keep Pasyal open. Your phone vibrates when an order comes in.',
  },
  accepted: {
    illustration: 'parcel',
    title: 'Nothing to prepare',
    message: 'Orders you accept wait here until you mark them ready.',
  },
  ready: {
    illustration: 'bags',
    tint: 'green',
    title: 'Nothing to hand over',
    message: 'Ready orders wait here for the shopper or the rider.',
  },
};

interface QueueListProps {
  queue: StaffQueue;
  status: QueueStatus;
  store: StaffStore | undefined;
  onRefresh: () => unknown;
}

export function QueueList({ queue, status, store, onRefresh }: QueueListProps): ReactNode {
  const scrollProps = useScrollProps({ onRefresh });
  const advanceOrder = useAdvanceOrder();
  const orders = queue.subOrders.filter(order => order.status === status);
  const firstNextDayOrder = orders.find(order => order.isNextDay);
  const notice = store && <QueueNotice store={store} />;
  // The selection outlives its sheet, which still shows the order while it closes.
  const [selectedOrder, setSelectedOrder] = useState<StaffOrder>();
  const [openSheet, setOpenSheet] = useState<'outOfStock' | 'reject'>();

  function showSheet(sheet: typeof openSheet, order: StaffOrder): void {
    setSelectedOrder(order);
    setOpenSheet(sheet);
  }

  return (
    <>
      {orders.length === 0 ? (
        <ScreenScrollView onRefresh={onRefresh}>
          {notice}
          <EmptyState {...EMPTY_STATES[status]} />
        </ScreenScrollView>
      ) : (
        <FlashList
          {...scrollProps}
          data={orders}
          keyExtractor={order => order.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={notice}
          renderItem={({ item: order }) => (
            <Column gap="md" style={styles.cell}>
              {order === firstNextDayOrder && <SectionHeader title="For tomorrow" />}
              <StaffOrderCard
                order={order}
                onAdvance={() => advanceOrder(order)}
                onOutOfStock={() => showSheet('outOfStock', order)}
                onReject={() => showSheet('reject', order)}
              />
            </Column>
          )}
        />
      )}
      {selectedOrder && (
        <Fragment key={selectedOrder.id}>
          <OutOfStockSheet
            order={selectedOrder}
            isOpen={openSheet === 'outOfStock'}
            onClose={() => setOpenSheet(undefined)}
          />
          <RejectSheet
            order={selectedOrder}
            isOpen={openSheet === 'reject'}
            onClose={() => setOpenSheet(undefined)}
          />
        </Fragment>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
});
