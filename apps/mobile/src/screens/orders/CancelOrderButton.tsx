import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import { formatPesos } from '@pasyal/core/rules/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCancelOrderMutation } from '../../api/orders';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { Button } from '../../design-system/components/Button';
import { LinkButton } from '../../design-system/components/LinkButton';
import { spacing } from '../../design-system/tokens/layout';
import { useIsOffline } from '../../store/hooks';
import { wasCharged } from './orderState';

interface CancelOrderButtonProps {
  order: Order;
  /** Cancels only this part of the order. */
  subOrder?: SubOrder;
}

function describeConsequence({ order, subOrder }: CancelOrderButtonProps): string {
  if (subOrder) {
    const charge = wasCharged(order) ? 'We’ll refund' : 'You won’t be charged for';
    return `${charge} the items from ${subOrder.store.brand.name}. The rest of your order continues.`;
  }
  const charge = wasCharged(order)
    ? `We’ll refund ${formatPesos(order.netTotal)}.`
    : 'You won’t be charged.';
  return `Every item goes back to its store. ${charge}`;
}

export function CancelOrderButton({ order, subOrder }: CancelOrderButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const [cancelOrder] = useCancelOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { disabled: isOffline, onPress: () => setIsConfirming(true) };

  return (
    <>
      {subOrder ? (
        <LinkButton
          label="Cancel these items"
          aria-label={`Cancel these items from ${subOrder.store.brand.name}`}
          {...buttonProps}
          style={styles.link}
        />
      ) : (
        <Button variant="secondary" size="small" label="Cancel order" {...buttonProps} />
      )}
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={subOrder ? 'Cancel these items?' : 'Cancel this order?'}
        message={describeConsequence({ order, subOrder })}
        confirmLabel="Yes, cancel"
        cancelLabel="Keep my order"
        onConfirm={() => cancelOrder({ orderId: order.id, subOrderId: subOrder?.id }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginVertical: -spacing.sm } });
