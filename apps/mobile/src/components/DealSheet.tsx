import type { Deal, UserCoupon } from '@pasyal/core/contracts/promotions';
import { isFullyClaimed } from '@pasyal/core/rules/coupons';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCode } from '@pasyal/core/rules/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useClaimCouponMutation, useListMyCouponsQuery } from '../api/promotions';
import { getRequestError } from '../api/RequestError';
import { Notice } from '../design-system/components/Notice';
import { QrCode } from '../design-system/components/QrCode';
import { Sheet } from '../design-system/components/Sheet';
import { Column } from '../design-system/components/Stack';
import { useToast } from '../design-system/components/Toast';
import { useNow } from '../hooks/useNow';
import { CopyCodeButton } from './CopyCodeButton';
import { CouponCard } from './CouponCard';
import { CouponTerms } from './CouponTerms';
import { ErrorNotice } from './ErrorNotice';
import { SubmitButton } from './SubmitButton';
import { getDiscountStatus } from './userDiscounts';

function ClaimStatus({ coupon }: { coupon: UserCoupon }): ReactNode {
  const now = useNow();
  if (coupon.status === 'used') {
    const message = coupon.usedAt ? formatDayAndTime(coupon.usedAt, now) : undefined;
    return (
      <Notice tone="neutral" icon={CircleCheck} title="You’ve used this coupon" message={message} />
    );
  }
  if (getDiscountStatus(coupon, now) === 'expired')
    return <Notice tone="neutral" title="This coupon has expired" />;
  return (
    <Column align="center">
      <QrCode
        value={coupon.code}
        text={formatCode(coupon.code, 4)}
        hint="Show this at the counter, or pick it in your cart."
      />
      <CopyCodeButton code={coupon.code} label="Copy code" />
    </Column>
  );
}

/** The terms of `deal` with the Claim button, or with the code or status of the shopper's claim. */
function DealDetails({ deal }: { deal: Deal }): ReactNode {
  const showToast = useToast();
  const myCouponsQuery = useListMyCouponsQuery({});
  const [claimCoupon, { data: claim, error }] = useClaimCouponMutation();
  const coupon: UserCoupon | undefined =
    myCouponsQuery.data?.coupons.find(candidate => candidate.deal.id === deal.id) ??
    (claim && { ...claim, status: 'claimed', usedAt: null, deal });
  const isUnavailable =
    isFullyClaimed(deal) || getRequestError(error)?.code === 'COUPON_FULLY_CLAIMED';

  async function submitClaim(): Promise<void> {
    const result = await claimCoupon({ couponId: deal.id });
    if (!result.error) showToast('Saved to My coupons');
  }

  return (
    <>
      {coupon && <ClaimStatus coupon={coupon} />}
      <CouponTerms promotion={deal} usage="One use, in the app or in store" />
      {!coupon && isUnavailable && (
        <Notice
          tone="error"
          title="Fully claimed"
          message="Other shoppers got the last of these."
        />
      )}
      {!coupon && !isUnavailable && (
        <>
          <ErrorNotice error={error} />
          <SubmitButton
            label="Claim coupon"
            isLoading={myCouponsQuery.isLoading}
            onPress={submitClaim}
          />
        </>
      )}
    </>
  );
}

interface DealSheetProps {
  deal: Deal;
  isOpen: boolean;
  onClose: () => void;
}

export function DealSheet({ deal, isOpen, onClose }: DealSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={deal.brand.name} onClose={onClose}>
      <CouponCard
        amount={`${deal.discountPct}%`}
        color={deal.brand.color}
        title={`${deal.discountPct}% off ${deal.subject}`}
        subtitle={`Save up to ${formatPrice(deal.maxDiscountCentavos)}`}
      />
      <DealDetails key={deal.id} deal={deal} />
    </Sheet>
  );
}
