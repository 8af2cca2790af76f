import type { Cart, CouponOption, VoucherOption } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { describeDiscountIssue } from '../../components/describeDiscountIssue';
import { Card } from '../../design-system/components/Card';
import { Icon } from '../../design-system/components/Icon';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';

function DiscountStatus({
  name,
  option,
}: {
  name: string;
  option: CouponOption | VoucherOption;
}): ReactNode {
  const issue = describeDiscountIssue(option);

  return (
    <Column>
      <Text variant="bodyBold">{`${name} ${issue ? 'doesn’t apply' : 'applied'}`}</Text>
      <Text variant="caption" color={issue ? 'warning' : 'success'}>
        {issue ?? `You save ${formatPrice(option.savingsCentavos)}`}
      </Text>
    </Column>
  );
}

export function DiscountCard({ cart }: { cart: Cart }): ReactNode {
  const { coupon, voucher } = cart;
  const navigation = useNavigation();
  const hasSavings = cart.couponDiscount + cart.voucherDiscount > 0;

  return (
    <Card onPress={() => navigation.navigate('CartDiscounts')}>
      <Row gap="md">
        <Icon icon={TicketPercent} color={hasSavings ? 'success' : 'accent'} />
        <Column fill gap="xs">
          {coupon && (
            <DiscountStatus
              name={`${coupon.discountPct}% off ${coupon.brand.name}`}
              option={coupon}
            />
          )}
          {voucher && <DiscountStatus name={voucher.code} option={voucher} />}
          {!coupon && !voucher && (
            <Column>
              <Text variant="bodyBold">Add a voucher or coupon</Text>
              <Text variant="caption" color="tertiary">
                Pick one you’ve claimed.
              </Text>
            </Column>
          )}
        </Column>
        <Icon icon={ChevronRight} color="tertiary" />
      </Row>
    </Card>
  );
}
