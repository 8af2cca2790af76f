import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPesos, formatPrice } from '@pasyal/core/rules/money';
import { ORDER_MODE_LABELS } from '@pasyal/core/rules/orderLabels';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateCartMutation } from '../../api/carts';
import { BillRows } from '../../components/BillRows';
import { describeBlocker } from '../../components/cartIssues';
import { DeliveryBanner } from '../../components/DeliveryBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { Notice } from '../../design-system/components/Notice';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useErrorToast } from '../../hooks/useErrorToast';
import { selectIsCartSaving } from '../../store/cartSlice';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { CartGroupCard } from './CartGroupCard';
import { DestinationCard } from './DestinationCard';
import { DiscountCard } from './DiscountCard';

const MODE_OPTIONS = [
  { value: 'delivery', label: ORDER_MODE_LABELS.delivery, icon: Bike },
  { value: 'pickup', label: ORDER_MODE_LABELS.pickup, icon: Store },
] as const;

interface CartContentProps {
  cart: Cart;
  onRefresh: () => unknown;
}

export function CartContent({ cart, onRefresh }: CartContentProps): ReactNode {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [updateCart, update] = useUpdateCartMutation();
  const isSaving = useAppSelector(selectIsCartSaving) || update.isLoading;
  const pendingMode = update.isLoading ? update.originalArgs?.mode : undefined;
  const blocker = describeBlocker(cart);
  const longestPlan = cart.installmentOptions.at(-1);

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <SegmentedControl
          options={MODE_OPTIONS}
          value={pendingMode ?? cart.mode}
          disabled={isOffline}
          onChange={mode => updateCart({ mode }).unwrap().catch(showError)}
        />
        <DestinationCard
          cart={cart}
          onAddressChange={addressId => updateCart({ addressId }).unwrap().catch(showError)}
        />
        <DeliveryBanner cart={cart} />
        {cart.groups.map(group => (
          <CartGroupCard key={group.store.id} group={group} />
        ))}
        {longestPlan && (
          <Notice
            tone="info"
            icon={CalendarClock}
            title={`${formatPrice(longestPlan.subtotalMonthlyCentavos)}/month for ${longestPlan.months} months at ${longestPlan.interestPct}%`}
            message="Choose an installment plan at checkout."
          />
        )}
        <DiscountCard cart={cart} />
        <Card>
          <Column gap="xs">
            <BillRows bill={cart} storeCount={cart.groups.length} />
          </Column>
        </Card>
      </ScreenScrollView>
      <BottomBar>
        {blocker !== undefined && (
          <Text variant="caption" color="secondary" align="center">
            {blocker}
          </Text>
        )}
        <Row wrap gap="md">
          <Column
            accessible
            role="group"
            aria-label={`Total: ${formatPesos(cart.total)}`}
            style={styles.total}
          >
            <Text variant="footnote" color="tertiary">
              Total
            </Text>
            <Text variant="priceTitle" color={isSaving ? 'tertiary' : 'primary'}>
              {formatPesos(cart.total)}
            </Text>
          </Column>
          <Button
            label="Checkout"
            trailingIcon={ArrowRight}
            disabled={blocker !== undefined}
            isLoading={isSaving}
            onPress={() => navigation.navigate('Checkout')}
            style={styles.checkoutButton}
          />
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, checkoutButton: { flexGrow: 2 } });
