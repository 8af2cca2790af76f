import type { UserCoupon } from '@pasyal/core/contracts/promotions';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCode } from '@pasyal/core/rules/text';
import type { ReactNode } from 'react';
import { useRedeemCounterCouponMutation } from '../../api/promotions';
import { CouponCard } from '../../components/CouponCard';
import { CouponTerms } from '../../components/CouponTerms';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SubmitButton } from '../../components/SubmitButton';
import { Sheet, type SheetProps } from '../../design-system/components/Sheet';
import { CounterSuccess } from './CounterSuccess';

interface CounterCouponSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  coupon: UserCoupon;
}

export function CounterCouponSheet({
  coupon: { code, deal },
  isOpen,
  onClose,
}: CounterCouponSheetProps): ReactNode {
  const [redeemCoupon, { error, isSuccess }] = useRedeemCounterCouponMutation();
  const maxDiscount = formatPrice(deal.maxDiscountCentavos);

  return (
    <Sheet isOpen={isOpen} title={`Coupon ${formatCode(code, 4)}`} onClose={onClose}>
      <CouponCard
        amount={`${deal.discountPct}%`}
        color={deal.brand.color}
        title={`Up to ${maxDiscount} off`}
        subtitle={`${deal.brand.name}: ${deal.discountPct}% off ${deal.subject}`}
      />
      <CouponTerms promotion={deal} usage="One use. Redeeming can’t be undone." />
      <ErrorNotice error={error} />
      {isSuccess ? (
        <CounterSuccess
          title="Coupon redeemed"
          message={`Take ${deal.discountPct}% off the bill, up to ${maxDiscount}.`}
          onScanNext={onClose}
        />
      ) : (
        <SubmitButton label="Redeem coupon" onPress={() => redeemCoupon({ code })} />
      )}
    </Sheet>
  );
}
