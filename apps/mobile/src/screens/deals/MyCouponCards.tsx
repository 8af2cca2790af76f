import type { UserCoupon, UserVoucher } from '@pasyal/core/contracts/promotions';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCode, formatCount } from '@pasyal/core/rules/text';
import Info from 'lucide-react-native/icons/info';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CopyCodeButton } from '../../components/CopyCodeButton';
import { CouponCard } from '../../components/CouponCard';
import { CouponTerms } from '../../components/CouponTerms';
import { IconButton } from '../../design-system/components/IconButton';
import { Sheet } from '../../design-system/components/Sheet';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { describeMinSpend } from './describeMinSpend';
import { ExpiryText } from './ExpiryText';

interface StatusLinesProps extends Pick<UserCoupon, 'status' | 'code'> {
  codeLabel: string;
  validTo: string;
  usedAt?: string | null;
}

function describeInactiveStatus({ status, validTo, usedAt }: StatusLinesProps, now: Date): string {
  if (status === 'used') return usedAt ? `Used ${formatInManila(usedAt, 'MMM d')}` : 'Used';
  return new Date(validTo) < now ? `Expired ${formatInManila(validTo, 'MMM d')}` : 'Ended early';
}

function StatusLines(props: StatusLinesProps): ReactNode {
  const now = useNow();
  if (props.status !== 'claimed') {
    return (
      <>
        <Text variant="captionBold" color="secondary">
          {describeInactiveStatus(props, now)}
        </Text>
        <Text variant="footnote" color="tertiary">
          {props.codeLabel}
        </Text>
      </>
    );
  }
  return (
    <>
      <ExpiryText validTo={props.validTo} />
      <Row style={styles.code}>
        <CopyCodeButton code={props.code} label={props.codeLabel} />
      </Row>
    </>
  );
}

export function MyCouponCard({
  coupon,
  onOpen,
}: {
  coupon: UserCoupon;
  onOpen: () => void;
}): ReactNode {
  const { deal } = coupon;
  const isUsable = coupon.status === 'claimed';
  return (
    <CouponCard
      amount={`${deal.discountPct}%`}
      color={deal.brand.color}
      title={deal.brand.name}
      subtitle={`Up to ${formatPrice(deal.maxDiscountCentavos)} off ${deal.subject}`}
      isInactive={!isUsable}
      trailing={
        <IconButton
          icon={isUsable ? QrCodeIcon : Info}
          label={`${isUsable ? 'Show QR code' : 'Details'}: ${deal.brand.name}`}
          color="accent"
          onPress={onOpen}
        />
      }
    >
      <StatusLines {...coupon} validTo={deal.validTo} codeLabel={formatCode(coupon.code, 4)} />
    </CouponCard>
  );
}

export function MyVoucherCard({ voucher }: { voucher: UserVoucher }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingUseCount = Math.max(0, voucher.perUserLimit - voucher.usedCount);
  const cardProps = {
    amount: formatPrice(voucher.discountCentavos),
    title: voucher.title,
    subtitle: describeMinSpend(voucher.minSpend),
    isInactive: voucher.status !== 'claimed',
    children: <StatusLines {...voucher} codeLabel={voucher.code} />,
  };
  return (
    <>
      <CouponCard
        {...cardProps}
        trailing={
          <IconButton
            icon={Info}
            label={`Details: ${voucher.title}`}
            color="accent"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Sheet isOpen={isSheetOpen} title="Voucher details" onClose={() => setIsSheetOpen(false)}>
        <CouponCard {...cardProps} />
        <CouponTerms
          promotion={voucher}
          usage={`For app orders, ${formatCount(remainingUseCount, 'use')} left`}
        />
      </Sheet>
    </>
  );
}

// The button's tap target is taller than its pill.
const styles = StyleSheet.create({ code: { marginTop: -spacing.xs, marginBottom: -spacing.sm } });
