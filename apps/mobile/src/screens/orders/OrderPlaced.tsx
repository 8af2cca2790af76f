import type { Order } from '@pasyal/core/contracts/orders';
import { formatAddress } from '@pasyal/core/rules/address';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { StackActions, useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BrandLogo } from '../../components/BrandLogo';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AmountRow } from '../../design-system/components/AmountRow';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { NotchedDivider } from '../../design-system/components/Divider';
import { Icon } from '../../design-system/components/Icon';
import { ListRow } from '../../design-system/components/ListRow';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { PaymentRows } from './OrderBill';
import { describeArrival, wasCharged } from './orderState';

interface OrderPlacedProps {
  order: Order;
  onViewOrder: () => void;
}

export function OrderPlaced({ order, onViewOrder }: OrderPlacedProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Column align="center" gap="xs" style={styles.summary}>
          <Animated.View entering={ZoomIn} style={styles.checkMark}>
            <Icon icon={Check} color="white" size={40} />
          </Animated.View>
          <Text variant="title" role="heading">
            Order placed
          </Text>
          <Text variant="priceDisplay" numberOfLines={1} adjustsFontSizeToFit>
            {formatPesos(order.netTotal)}
          </Text>
          <Text color="secondary" align="center">
            {wasCharged(order)
              ? 'Paid. We’ll keep you posted at every step.'
              : 'Please have the cash ready for your rider.'}
          </Text>
        </Column>
        <Card>
          {order.address ? (
            <ListRow
              icon={Bike}
              title={describeArrival(order, now)}
              subtitle={formatAddress(order.address)}
            />
          ) : (
            <ListRow icon={Store} title="Pick up today" subtitle={order.mall.name} />
          )}
          {order.subOrders.map(({ id, store, lines }) => (
            <ListRow
              key={id}
              leading={<BrandLogo brand={store.brand} size={42} />}
              title={store.brand.name}
              subtitle={lines.map(line => `${line.qty} × ${line.productName}`).join(', ')}
            />
          ))}
          <NotchedDivider />
          <Column gap="xs">
            <AmountRow label="Order number" value={formatOrderNumber(order.number)} />
            <PaymentRows order={order} />
          </Column>
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <Button label="View order" onPress={onViewOrder} />
        <Button
          variant="secondary"
          size="small"
          label="Keep shopping"
          onPress={() => navigation.dispatch(StackActions.popTo('Main', { screen: 'Home' }))}
        />
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { justifyContent: 'center', paddingBottom: spacing.lg },
  summary: { paddingVertical: spacing.md },
  checkMark: {
    width: 104,
    height: 104,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: spacing.md,
    borderColor: colors.tone.success,
    backgroundColor: palette.green,
  },
}));
