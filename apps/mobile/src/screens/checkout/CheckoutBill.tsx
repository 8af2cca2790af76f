import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BillRows } from '../../components/BillRows';
import { AmountRow } from '../../design-system/components/AmountRow';
import { Card } from '../../design-system/components/Card';
import { DashedDivider } from '../../design-system/components/Divider';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { Column } from '../../design-system/components/Stack';
import { radius } from '../../design-system/tokens/layout';

/** The amounts of the cart, and the loyalty points that it earns. */
export function CheckoutBill({ cart }: { cart: Cart }): ReactNode {
  const navigation = useNavigation();
  const points = formatCount(cart.pointsToEarn, 'point');
  const pointsRow = cart.hasLoyaltyCard
    ? { title: `You’ll earn ${points}`, subtitle: 'Added when your order is complete.' }
    : {
        title: `Earn ${points} on this order`,
        subtitle: 'Link your loyalty card to collect them.',
        onPress: () => navigation.navigate('Loyalty'),
      };

  return (
    <>
      <Card>
        <Column gap="xs">
          <BillRows bill={cart} storeCount={cart.groups.length} />
        </Column>
        <DashedDivider />
        <AmountRow kind="total" label="Total" value={formatPesos(cart.total)} />
      </Card>
      {cart.pointsToEarn > 0 && (
        <Card>
          <ListRow
            {...pointsRow}
            leading={
              <IllustrationTile name="coin" tint="amber" size={42} borderRadius={radius.tile} />
            }
          />
        </Card>
      )}
    </>
  );
}
