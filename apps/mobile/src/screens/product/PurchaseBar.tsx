import { MAX_LINE_QTY } from '@pasyal/core/contracts/carts';
import type { ProductVariant } from '@pasyal/core/contracts/catalog';
import { formatPrice } from '@pasyal/core/rules/money';
import type { PurchaseBlocker } from '@pasyal/core/rules/purchaseBlocker';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Icon } from '../../design-system/components/Icon';
import { Row } from '../../design-system/components/Stack';
import { Stepper } from '../../design-system/components/Stepper';
import { Text } from '../../design-system/components/Text';
import { useAnnouncement } from '../../design-system/useAnnouncement';
import { useIsOffline } from '../../store/hooks';
import type { CartLineEditor } from './useCartLine';

/** The window width, divided by the font scale, that fits the button's label and total on one line. */
const MIN_WIDTH_WITH_TOTAL = 360;

const BLOCKER_MESSAGES: Record<PurchaseBlocker, string> = {
  soldOut: 'This item is sold out.',
  dealsOnly: 'Delivery and pickup aren’t available at this mall.',
  otherMall: 'Switch malls to order this.',
  closed: 'This store is closed right now.',
  paused: 'This store has paused new orders.',
};

interface PurchaseBarProps {
  blocker: PurchaseBlocker | undefined;
  variant: ProductVariant;
  note: string;
  cartLine: CartLineEditor;
  onSaved: () => void;
}

export function PurchaseBar({
  variant,
  blocker,
  note,
  cartLine: { line, saveLine },
  onSaved,
}: PurchaseBarProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { width, fontScale } = useWindowDimensions();
  // Undefined until the shopper changes it: the quantity in the cart applies until then.
  const [editedQty, setEditedQty] = useState<number>();
  const maxQty = Math.min(variant.stock, MAX_LINE_QTY);
  const qty = Math.min(editedQty ?? line?.qty ?? 1, maxQty);
  const total = formatPrice((variant.salePriceCentavos ?? variant.priceCentavos) * qty);
  const totalSuffix = width / fontScale >= MIN_WIDTH_WITH_TOTAL ? ` · ${total}` : '';
  const isSaved = line?.qty === qty && line.note === note.trim();
  const cartStatus = line && `${line.qty} in your cart`;
  useAnnouncement(cartStatus);

  function saveToCart(): Promise<unknown> {
    Keyboard.dismiss();
    return saveLine({ qty, note }, () => {
      setEditedQty(undefined);
      onSaved();
    });
  }

  if (blocker || isOffline) {
    return (
      <BottomBar>
        <SubmitButton
          label="Add to cart"
          disabledReason={blocker && BLOCKER_MESSAGES[blocker]}
          onPress={saveToCart}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {cartStatus && (
        <Row gap="xs" justify="center">
          <Icon icon={CircleCheck} color="success" size={16} />
          <Text variant="captionBold" color="success">
            {cartStatus}
          </Text>
        </Row>
      )}
      <Row align="stretch">
        <Stepper label="quantity" value={qty} min={1} max={maxQty} onChange={setEditedQty} />
        {isSaved ? (
          <Button
            label="View cart"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
            style={styles.button}
          />
        ) : (
          <Button
            label={`${line ? 'Update cart' : 'Add to cart'}${totalSuffix}`}
            onPress={saveToCart}
            style={styles.button}
          />
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 6 } });
