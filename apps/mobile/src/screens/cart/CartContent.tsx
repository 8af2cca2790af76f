import type { Cart } from '@pasyal/core/contracts/carts';
import { findDefaultPlan } from '@pasyal/core/rules/installments';
import { ORDER_MODE_LABELS } from '@pasyal/core/rules/orderLabels';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useUpdateCartMutation } from '../../api/carts';
import { BillRows } from '../../components/BillRows';
import { DeliveryBanner } from '../../components/DeliveryBanner';
import { formatInstallmentTerms, formatMonthlyPrice } from '../../components/installmentText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { VoucherCodeForm } from '../../components/VoucherCodeForm';
import { Card } from '../../design-system/components/Card';
import { Notice } from '../../design-system/components/Notice';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { Column } from '../../design-system/components/Stack';
import { useErrorToast } from '../../hooks/useErrorToast';
import { selectIsCartSaving } from '../../store/cartSlice';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { CartGroupCard } from './CartGroupCard';
import { CartTotalBar } from './CartTotalBar';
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
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [updateCart, update] = useUpdateCartMutation();
  const isSaving = useAppSelector(selectIsCartSaving) || update.isLoading;
  const pendingMode = update.isLoading ? update.originalArgs?.mode : undefined;
  const defaultPlan = findDefaultPlan(cart.installmentOptions);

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
        {defaultPlan && (
          <Notice
            tone="info"
            icon={CalendarClock}
            title={`${formatMonthlyPrice(defaultPlan.subtotalMonthlyCentavos)} for ${formatInstallmentTerms(defaultPlan)}`}
            message="Choose an installment plan at checkout."
          />
        )}
        {!cart.voucher && (
          <VoucherCodeForm
            onAdded={({ id }) => updateCart({ voucherId: id }).unwrap().catch(showError)}
          />
        )}
        <DiscountCard cart={cart} />
        <Card>
          <Column gap="xs">
            <BillRows bill={cart} storeCount={cart.groups.length} />
          </Column>
        </Card>
      </ScreenScrollView>
      <CartTotalBar cart={cart} isSaving={isSaving} />
    </>
  );
}
