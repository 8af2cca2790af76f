import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useGetCartQuery } from '../api/carts';
import { IconButton } from '../design-system/components/IconButton';
import { selectCartItemCount } from '../store/cartLines';
import { useAppSelector, useMall } from '../store/hooks';

/** For a header. It is hidden at a deals-only mall. */
export function CartButton(): ReactNode {
  const navigation = useNavigation();
  const { fullService } = useMall();
  useGetCartQuery({}, { skip: !fullService });
  const itemCount = useAppSelector(selectCartItemCount);
  if (!fullService) return null;

  return (
    <IconButton
      icon={ShoppingBag}
      label={`Cart, ${formatCount(itemCount, 'item')}`}
      badgeCount={itemCount}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
}
