import { zodResolver } from '@hookform/resolvers/zod';
import { promotionEndpoints, type UserVoucher } from '@pasyal/core/contracts/promotions';
import { useIsFocused } from '@react-navigation/native';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator, Keyboard } from 'react-native';
import { getErrorMessage } from '../api/getErrorMessage';
import { useAddVoucherMutation } from '../api/promotions';
import { FormTextField } from '../design-system/components/FormTextField';
import { LinkButton } from '../design-system/components/LinkButton';
import { createThemedStyles, useColors } from '../design-system/theme';
import { useIsOffline } from '../store/hooks';
import { DiscardChangesGuard } from './DiscardChangesGuard';

export function VoucherCodeForm({
  onAdded,
}: {
  onAdded: (voucher: UserVoucher) => unknown;
}): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [addVoucher] = useAddVoucherMutation();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(promotionEndpoints.addVoucher.request),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(async values => {
    const { data: voucher, error } = await addVoucher(values);
    if (!voucher) {
      setError('code', { message: getErrorMessage(error) });
      return;
    }
    Keyboard.dismiss();
    await onAdded(voucher);
    reset();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Voucher code"
        isLabelHidden
        placeholder="Enter a voucher code"
        hint={isOffline ? 'Reconnect to add a voucher.' : undefined}
        icon={TicketPlus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        boxStyle={styles.box}
        trailing={
          formState.isSubmitting ? (
            <ActivityIndicator aria-label="Adding voucher" color={colors.accent} />
          ) : (
            <LinkButton label="Add" disabled={isOffline} onPress={() => submitForm()} />
          )
        }
      />
      {/* A placed order closes the cart behind Checkout, which must not ask. */}
      <DiscardChangesGuard
        hasChanges={isFocused && formState.isDirty}
        isSaving={formState.isSubmitting}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
