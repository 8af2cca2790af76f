import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useGetCartQuery } from '../api/carts';
import { Gradient } from '../design-system/components/Gradient';
import { Icon } from '../design-system/components/Icon';
import { Column } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { Touchable } from '../design-system/components/Touchable';
import { palette } from '../design-system/tokens/colors';
import { radius, shadows, sizes, spacing } from '../design-system/tokens/layout';
import { useBottomOffset } from '../design-system/useBottomOffset';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { selectCartItemCount } from '../store/cartLines';
import { selectIsCartSaving } from '../store/cartSlice';
import { useAppSelector, useMall } from '../store/hooks';
import { BottomFade } from './BottomFade';

/** Keeps the bar within the bottom padding that `hasFloatingBar` adds. */
const MAX_FONT_SCALE = 1.3;

function describeStores({ groups, mode }: Cart): string | undefined {
  if (groups.length < 2) return groups[0]?.store.brand.name;
  return `${groups.length} stores, one ${mode === 'delivery' ? 'delivery fee' : 'checkout'}`;
}

/**
 * Floats over the bottom of a stack screen whose list sets `hasFloatingBar`. It is hidden while the
 * cart is empty, while the keyboard is open, and at a deals-only mall.
 */
export function CartBar(): ReactNode {
  const navigation = useNavigation();
  const bottom = useBottomOffset();
  const { fullService } = useMall();
  const { data: cart } = useGetCartQuery({}, { skip: !fullService });
  const itemCount = useAppSelector(selectCartItemCount);
  const isSaving = useAppSelector(selectIsCartSaving);
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!fullService || !cart || itemCount === 0 || isKeyboardVisible) return null;

  const subtotal = formatPrice(cart.subtotal);
  return (
    <>
      <BottomFade />
      <Touchable
        aria-label={`View cart, ${formatCount(itemCount, 'item')}, ${subtotal}`}
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
        style={[styles.bar, { bottom }]}
      >
        <Gradient colors={palette.brandGradient} borderRadius={radius.card} />
        <View style={styles.count}>
          <Text variant="label" color="ink" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {itemCount}
          </Text>
        </View>
        <Column fill>
          <Text variant="bodyBold" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            View cart
          </Text>
          <Text
            variant="footnote"
            color="whiteMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {describeStores(cart) ?? 'Adding…'}
          </Text>
        </Column>
        {isSaving ? (
          <ActivityIndicator aria-hidden color={palette.white} />
        ) : (
          <Text variant="price" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtotal}
          </Text>
        )}
        <Icon icon={ChevronRight} color="white" size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.royalBlue,
    boxShadow: shadows.floating,
  },
  count: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.gold,
  },
});
