import type { Order } from '@pasyal/core/contracts/orders';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatOrderStatus } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { AddressRow } from '../../components/AddressRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { IconButton } from '../../design-system/components/IconButton';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { Column } from '../../design-system/components/Stack';
import { useAnnouncement } from '../../design-system/useAnnouncement';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useMall } from '../../store/hooks';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderBill, PaymentRows } from './OrderBill';
import { OrderHero } from './OrderHero';
import { RefundNotices } from './RefundNotices';
import { ReorderButton } from './ReorderButton';
import { SubOrderCard } from './SubOrderCard';

interface OrderTrackingProps {
  order: Order;
  onRefresh: () => unknown;
}

export function OrderTracking({ order, onRefresh }: OrderTrackingProps): ReactNode {
  const { address, riderName, riderPhone } = order;
  const { deskPhone } = order.mall;
  const navigation = useNavigation();
  const callNumber = usePhoneCall();
  const isActive = isActiveStatus(order.status);
  const isActivePickup = isActive && order.mode === 'pickup';
  // The Parking screen takes tickets of the chosen mall only.
  const offersParking = useMall().id === order.mall.id && order.mall.parkingEnabled;
  useAnnouncement(formatOrderStatus(order));

  return (
    <>
      {/* The key returns to the top, which shows the outcome, when the order ends. */}
      <ScreenScrollView key={String(isActive)} onRefresh={onRefresh}>
        {!isActivePickup && <OrderHero order={order} />}
        <RefundNotices order={order} subOrderId={null} />
        {order.status === 'out_for_delivery' && riderName && riderPhone && (
          <Card>
            <ListRow
              icon={Bike}
              title={riderName}
              subtitle={`Your rider\n${formatMobileNumber(riderPhone)}`}
              trailing={
                <IconButton
                  icon={Phone}
                  color="accent"
                  label={`Call ${riderName}`}
                  onPress={() => callNumber(riderPhone)}
                />
              }
            />
          </Card>
        )}
        {order.subOrders.map(subOrder => (
          <SubOrderCard key={subOrder.id} order={order} subOrder={subOrder} />
        ))}
        {isActivePickup && offersParking && (
          <Card>
            <ListRow
              leading={<IllustrationTile name="car" tint="amber" size={52} />}
              title="Parked at the mall?"
              subtitle="Pay here and skip the line at the exit."
              onPress={() => navigation.navigate('Parking')}
            />
          </Card>
        )}
        {address && (
          <Card>
            <AddressRow address={address} distanceKm={order.distanceKm} />
          </Card>
        )}
        <Card>
          <OrderBill order={order} />
          <Column gap="xs">
            <PaymentRows order={order} />
          </Column>
        </Card>
        {order.canCancel && <CancelOrderButton order={order} />}
        {deskPhone && (
          <Button
            variant="secondary"
            size="small"
            icon={Phone}
            label="Call the mall desk"
            onPress={() => callNumber(deskPhone)}
          />
        )}
      </ScreenScrollView>
      {!isActive && (
        <BottomBar>
          <ReorderButton order={order} />
        </BottomBar>
      )}
    </>
  );
}
