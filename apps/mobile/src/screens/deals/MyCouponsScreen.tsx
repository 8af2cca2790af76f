import type { UserCouponStatus } from '@pasyal/core/contracts/enums';
import type { UserVoucher } from '@pasyal/core/contracts/promotions';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListMyCouponsQuery } from '../../api/promotions';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { listUserDiscounts, type UserDiscount } from '../../components/userDiscounts';
import { VoucherCodeForm } from '../../components/VoucherCodeForm';
import { EmptyState, type EmptyStateProps } from '../../design-system/components/EmptyState';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { useToast } from '../../design-system/components/Toast';
import { spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { ScreenProps } from '../../navigation/params';
import { MyCouponCard, MyVoucherCard } from './MyCouponCards';
import { useDealSheet } from './useDealSheet';

const EMPTY_STATES: Record<UserCouponStatus, EmptyStateProps> = {
  claimed: {
    illustration: 'ticket',
    tint: 'red',
    title: 'No coupons yet',
    message: 'Claim a deal or enter a voucher code, and it will wait for you here.',
  },
  used: {
    illustration: 'receipt',
    title: 'Nothing used yet',
    message: 'Use a coupon in your cart, or show its QR code at the counter.',
  },
  expired: {
    illustration: 'hourglass',
    tint: 'amber',
    title: 'Nothing has expired',
    message: 'Coupons and vouchers you don’t use in time move here.',
  },
};

export function MyCouponsScreen({ navigation }: ScreenProps<'MyCoupons'>): ReactNode {
  const now = useNow();
  const showToast = useToast();
  const query = useListMyCouponsQuery({});
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const [status, setStatus] = useState<UserCouponStatus>('claimed');
  const { openDealSheet, dealSheet } = useDealSheet();

  const allItems = query.currentData ? listUserDiscounts(query.currentData, now) : [];
  const items = allItems.filter(item => item.status === status);
  const claimedCount = allItems.filter(item => item.status === 'claimed').length;
  const tabs = [
    { value: 'claimed', label: claimedCount > 0 ? `Claimed ${claimedCount}` : 'Claimed' },
    { value: 'used', label: 'Used' },
    { value: 'expired', label: 'Expired' },
  ] as const;

  function handleVoucherAdded(voucher: UserVoucher): void {
    setStatus('claimed');
    showToast(`${voucher.title} added`);
  }

  function renderItem({ item }: { item: UserDiscount }): ReactElement {
    return (
      <View style={styles.item}>
        {'deal' in item ? (
          <MyCouponCard coupon={item} onOpen={() => openDealSheet(item.deal)} />
        ) : (
          <MyVoucherCard key={item.id} voucher={item} />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <Header title="My coupons & vouchers">
        <SegmentedControl options={tabs} value={status} onChange={setStatus} />
        <VoucherCodeForm onAdded={handleVoucherAdded} />
      </Header>
      <QueryView query={query} skeleton={<CardSkeleton height={114} imageSize={72} count={4} />}>
        {() =>
          items.length > 0 ? (
            <FlashList
              key={status}
              {...scrollProps}
              data={status === 'claimed' ? items : [...items].reverse()}
              keyExtractor={item => item.id}
              renderItem={renderItem}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState
                {...EMPTY_STATES[status]}
                action={{
                  label: 'Browse deals',
                  onPress: () => navigation.popTo('Main', { screen: 'Deals' }),
                }}
              />
            </ScreenScrollView>
          )
        }
      </QueryView>
      {dealSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
