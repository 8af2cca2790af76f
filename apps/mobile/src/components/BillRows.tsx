import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPesos } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { AmountRow } from '../design-system/components/AmountRow';

interface BillRowsProps {
  /** A cart or an order. */
  bill: Pick<Cart, 'mode' | 'subtotal' | 'deliveryFee' | 'couponDiscount' | 'voucherDiscount'>;
  storeCount: number;
}

/** The lines of a bill above its total. */
export function BillRows({ bill, storeCount }: BillRowsProps): ReactNode {
  return (
    <>
      <AmountRow label="Subtotal" value={formatPesos(bill.subtotal)} />
      {bill.mode === 'pickup' ? (
        <AmountRow kind="credit" label="Pickup" value="Free" />
      ) : (
        <AmountRow
          label={storeCount > 1 ? `One delivery fee, ${storeCount} stores` : 'Delivery fee'}
          value={bill.deliveryFee > 0 ? formatPesos(bill.deliveryFee) : 'Set by your address'}
        />
      )}
      {bill.couponDiscount > 0 && (
        <AmountRow kind="credit" label="Coupon" value={formatPesos(-bill.couponDiscount)} />
      )}
      {bill.voucherDiscount > 0 && (
        <AmountRow kind="credit" label="Voucher" value={formatPesos(-bill.voucherDiscount)} />
      )}
    </>
  );
}
