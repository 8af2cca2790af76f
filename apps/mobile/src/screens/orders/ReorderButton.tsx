import type { Order } from '@pasyal/core/contracts/orders';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useReorderMutation } from '../../api/orders';
import { useUpdateProfileMutation } from '../../api/users';
import { SubmitButton } from '../../components/SubmitButton';
import { useCartReplacement } from '../../components/useCartReplacement';
import { Badge } from '../../design-system/components/Badge';
import { Button } from '../../design-system/components/Button';
import { ListRow } from '../../design-system/components/ListRow';
import { Sheet } from '../../design-system/components/Sheet';
import { Text } from '../../design-system/components/Text';
import { useMall } from '../../store/hooks';

const CHANGE_BADGES = {
  unavailable: { label: 'No longer sold', tone: 'error' },
  soldOut: { label: 'Sold out', tone: 'error' },
  storeUnavailable: { label: 'Store closed', tone: 'neutral' },
  qtyReduced: { label: 'Fewer added', tone: 'warning' },
} as const;

export function ReorderButton({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  const isOtherMall = useMall().id !== order.mall.id;
  const [reorder, { data: result }] = useReorderMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const { runCartWrite, replacementSheet } = useCartReplacement();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAddedLines = result !== undefined && result.addedLineCount > 0;

  function openCart(): void {
    setIsSheetOpen(false);
    navigation.navigate('Cart');
  }

  async function addItems(replaceCart: boolean): Promise<void> {
    const response = await reorder({ orderId: order.id, replaceCart }).unwrap();
    if (isOtherMall && response.addedLineCount > 0)
      await updateProfile({ preferredMallId: order.mall.id }).unwrap();
    if (response.changedItems.length > 0) setIsSheetOpen(true);
    else openCart();
  }

  return (
    <>
      <SubmitButton
        icon={RotateCcw}
        label={isOtherMall ? `Order again at ${order.mall.name}` : 'Order again'}
        onPress={() => runCartWrite(addItems)}
      />
      {replacementSheet}
      <Sheet
        isOpen={isSheetOpen}
        title={hasAddedLines ? 'Some items have changed' : 'These aren’t available right now'}
        onClose={() => setIsSheetOpen(false)}
      >
        {result?.changedItems.map(({ productName, reason }, index) => (
          <ListRow
            key={index}
            title={productName}
            trailing={<Badge {...CHANGE_BADGES[reason]} />}
          />
        ))}
        <Text color="secondary">
          {hasAddedLines ? 'Everything else is in your cart.' : 'Nothing was added to your cart.'}
        </Text>
        {hasAddedLines && <Button label="View cart" onPress={openCart} />}
      </Sheet>
    </>
  );
}
