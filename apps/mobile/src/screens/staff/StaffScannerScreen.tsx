import { zodResolver } from '@hookform/resolvers/zod';
import { COUPON_CODE_LENGTH } from '@pasyal/core/contracts/promotions';
import { PICKUP_CODE_LENGTH } from '@pasyal/core/contracts/staffOrders';
import { normalizeCode } from '@pasyal/core/rules/text';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../../api/getErrorMessage';
import { usePreviewCounterCouponMutation } from '../../api/promotions';
import { usePreviewPickupMutation } from '../../api/staffOrders';
import { Header } from '../../components/Header';
import { ScannerView } from '../../components/ScannerView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { FormTextField } from '../../design-system/components/FormTextField';
import { Notice } from '../../design-system/components/Notice';
import { spacing } from '../../design-system/tokens/layout';
import { useIsOffline } from '../../store/hooks';
import { CounterCouponSheet } from './CounterCouponSheet';
import { PickupSheet } from './PickupSheet';

/** The two kinds of code differ in length, so one field takes both. */
const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine(
      code => code.length === PICKUP_CODE_LENGTH || code.length === COUPON_CODE_LENGTH,
      `A pickup code has ${PICKUP_CODE_LENGTH} characters, and a coupon has ${COUPON_CODE_LENGTH}`,
    ),
});

export function StaffScannerScreen(): ReactNode {
  const isOffline = useIsOffline();
  const [previewPickup, pickup] = usePreviewPickupMutation();
  const [previewCoupon, coupon] = usePreviewCounterCouponMutation();
  const [openSheet, setOpenSheet] = useState<'pickup' | 'coupon'>();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
    // After a scan, the keyboard would cover the viewfinder.
    shouldFocusError: false,
  });
  const { isSubmitting } = form.formState;

  const lookUpCode = form.handleSubmit(async ({ code }) => {
    const isPickup = code.length === PICKUP_CODE_LENGTH;
    const { error } = await (isPickup
      ? previewPickup({ pickupCode: code })
      : previewCoupon({ code }));
    if (error) form.setError('root', { message: getErrorMessage(error) });
    else setOpenSheet(isPickup ? 'pickup' : 'coupon');
  });
  const lookupError = form.formState.errors.root?.message;

  function handleScan(code: string): void {
    form.setValue('code', code);
    void lookUpCode();
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
    form.reset();
  }

  return (
    <Screen>
      <Header kind="modal" title="Scan a code" subtitle="Pickup codes and coupons" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ScannerView
          hint="Point at the shopper’s QR code"
          isPaused={isOffline || isSubmitting || openSheet !== undefined}
          onScan={handleScan}
        />
      </ScreenScrollView>
      <BottomBar>
        {lookupError !== undefined && <Notice tone="error" title={lookupError} />}
        <FormTextField
          control={form.control}
          name="code"
          label="Pickup or coupon code"
          placeholder="Can’t scan? Type it here"
          icon={KeyboardIcon}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={20}
          returnKeyType="search"
          onSubmitEditing={() => lookUpCode()}
        />
        <SubmitButton label="Look up code" isLoading={isSubmitting} onPress={lookUpCode} />
      </BottomBar>
      {pickup.data && pickup.originalArgs && (
        <PickupSheet
          order={pickup.data}
          pickupCode={pickup.originalArgs.pickupCode}
          isOpen={openSheet === 'pickup'}
          onClose={closeSheet}
        />
      )}
      {coupon.data && (
        <CounterCouponSheet
          coupon={coupon.data}
          isOpen={openSheet === 'coupon'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
