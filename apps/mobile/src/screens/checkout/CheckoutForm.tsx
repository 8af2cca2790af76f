import { zodResolver } from '@hookform/resolvers/zod';
import type { Cart } from '@pasyal/core/contracts/carts';
import { contactSchema } from '@pasyal/core/contracts/users';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatPesos, formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateProfileMutation } from '../../api/users';
import { describeBlocker } from '../../components/cartIssues';
import { ContactFields } from '../../components/ContactFields';
import { DeliveryBanner } from '../../components/DeliveryBanner';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { EmptyCart } from '../../components/EmptyCart';
import { formatMonthlyPrice } from '../../components/installmentText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Text } from '../../design-system/components/Text';
import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import { useUser } from '../../store/hooks';
import { CheckoutBill } from './CheckoutBill';
import { CheckoutSummary } from './CheckoutSummary';
import { describeCartChanges } from './describeCartChanges';
import { PaymentMethodCard } from './PaymentMethodCard';
import { PlacementErrorNotice } from './PlacementErrorNotice';
import { usePaymentChoice } from './usePaymentChoice';

function describeDeliveryFee({ deliveryFee, groups }: Cart): string {
  const fee = `${formatPrice(deliveryFee)} delivery fee`;
  return groups.length > 1
    ? `Includes one ${fee} for ${groups.length} stores`
    : `Includes the ${fee}`;
}

export function CheckoutForm({ currentCart }: { currentCart: Cart }): ReactNode {
  const navigation = useNavigation();
  const { name, phone } = useUser();
  const needsContact = !name || !phone;
  const contactForm = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: name ?? '', phone: formatMobileNumber(phone ?? '') },
  });
  const [updateProfile, profileUpdate] = useUpdateProfileMutation();
  const { placeOrder, isPlacing, error } = usePlaceOrder();
  const [submittedCart, setSubmittedCart] = useState(currentCart);
  // Placing the order empties the cart while this screen is still visible.
  const cart = isPlacing ? submittedCart : currentCart;
  const choice = usePaymentChoice(cart);
  const blocker = describeBlocker(cart);
  const amount = choice.plan
    ? formatMonthlyPrice(choice.plan.monthlyCentavos)
    : formatPesos(cart.total);

  async function submitOrder(): Promise<void> {
    if (!choice.method) return;
    setSubmittedCart(cart);
    await placeOrder({
      paymentMethod: choice.method,
      installmentPlanId: choice.plan?.planId,
      expectedTotal: cart.total,
      expectedFulfillmentDate: cart.fulfillmentDate,
    });
  }

  const submitFirstOrder = contactForm.handleSubmit(async contact => {
    const { data } = await updateProfile(contact);
    if (data) await submitOrder();
  });

  if (cart.groups.length === 0) return <EmptyCart />;
  return (
    <>
      <ScreenScrollView>
        {needsContact && (
          <Card>
            <Text variant="heading" role="heading">
              Who is this order for?
            </Text>
            <ContactFields form={contactForm} />
          </Card>
        )}
        <CheckoutSummary cart={cart} />
        <DeliveryBanner cart={cart} />
        {cart.total > 0 && (
          <>
            <SectionHeader title="Pay with" />
            <PaymentMethodCard cart={cart} choice={choice} />
          </>
        )}
        <CheckoutBill cart={cart} />
        {!needsContact && (
          <Card>
            <ListRow
              icon={User}
              title={name}
              subtitle={`We’ll call ${formatMobileNumber(phone)} if needed.`}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </Card>
        )}
      </ScreenScrollView>
      <BottomBar>
        {!isPlacing && (
          <PlacementErrorNotice
            error={profileUpdate.error ?? error}
            cartChanges={describeCartChanges(submittedCart, cart)}
          />
        )}
        {(blocker !== undefined || cart.deliveryFee > 0) && (
          <Text variant="caption" color="secondary" align="center">
            {blocker ?? describeDeliveryFee(cart)}
          </Text>
        )}
        {blocker === undefined ? (
          <SubmitButton
            icon={Lock}
            label={`Place order · ${amount}`}
            disabledReason={choice.method ? undefined : 'Choose an available way to pay.'}
            onPress={needsContact ? submitFirstOrder : submitOrder}
          />
        ) : (
          <Button label="Review cart" onPress={() => navigation.goBack()} />
        )}
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={needsContact && contactForm.formState.isDirty}
        isSaving={contactForm.formState.isSubmitting}
      />
    </>
  );
}
