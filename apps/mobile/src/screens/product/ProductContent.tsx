import { MAX_NOTE_LENGTH } from '@pasyal/core/contracts/carts';
import type { ProductDetail, ProductVariant } from '@pasyal/core/contracts/catalog';
import { getPurchaseBlocker } from '@pasyal/core/rules/purchaseBlocker';
import { useIsFocused } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import type { ScrollHandler } from '../../components/CoverScreen';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StoreBlockerNotice } from '../../components/StoreBlockerNotice';
import { Icon } from '../../design-system/components/Icon';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { TextField } from '../../design-system/components/TextField';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';
import { selectCartLine } from '../../store/cartLines';
import { useAppSelector, useMall } from '../../store/hooks';
import { ProductDetails } from './ProductDetails';
import { ProductGallery } from './ProductGallery';
import { ProductOverview } from './ProductOverview';
import { PurchaseBar } from './PurchaseBar';
import { useCartLine } from './useCartLine';
import { VariantSelector } from './VariantSelector';

interface ProductContentProps {
  product: ProductDetail;
  onScroll: ScrollHandler;
  onRefresh: () => unknown;
}

/** Returns the selected variant, or else the first one in stock, or else the first one. */
function getCurrentVariant(
  { id, variants }: ProductDetail,
  selectedId: string | undefined,
): ProductVariant {
  const variant =
    variants.find(candidate => candidate.id === selectedId) ??
    variants.find(candidate => candidate.stock > 0) ??
    variants[0];
  if (!variant) throw new Error(`product ${id} has no variants`);
  return variant;
}

export function ProductContent({ product, onScroll, onRefresh }: ProductContentProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const cartVariantId = useAppSelector(
    state => product.variants.find(({ id }) => selectCartLine(state, id))?.id,
  );
  const [selectedVariantId, setSelectedVariantId] = useState(cartVariantId);
  const [editedNote, setEditedNote] = useState<string>();
  const variant = getCurrentVariant(product, selectedVariantId);
  const blocker = getPurchaseBlocker({ ...product, stock: variant.stock }, useMall().id);
  const cartLine = useCartLine(variant.id);
  const savedNote = cartLine.line?.note ?? '';
  const note = editedNote ?? savedNote;
  const hasUnsavedNote = !blocker && note.trim() !== savedNote;
  const { store, mallName, fullService } = product;

  return (
    <Column fill style={styles.page}>
      <ScreenScrollView
        onScroll={onScroll}
        onRefresh={onRefresh}
        contentContainerStyle={styles.scrollContent}
      >
        <ProductGallery product={product} />
        <Column gap="md" style={styles.panel}>
          <ProductOverview product={product} variant={variant} />
          <StoreBlockerNotice store={{ ...store, mallName, fullService }} />
          {product.variants.length > 1 && (
            <VariantSelector
              variants={product.variants}
              selectedId={variant.id}
              onSelect={setSelectedVariantId}
            />
          )}
          {product.perk ? (
            <Row>
              <Icon icon={Gift} color="warning" />
              <Column fill>
                <Text variant="small" color="secondary">
                  <Text variant="label">Gadget Zone perk:</Text> {product.perk}
                </Text>
              </Column>
            </Row>
          ) : null}
          {!blocker && (
            <TextField
              isLabelHidden
              label="Note for the store"
              placeholder="Note for the store (optional)"
              icon={PencilLine}
              value={note}
              onChangeText={setEditedNote}
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
            />
          )}
          <ProductDetails product={product} variant={variant} />
        </Column>
      </ScreenScrollView>
      <PurchaseBar
        variant={variant}
        blocker={blocker}
        note={note}
        cartLine={cartLine}
        onSaved={() => setEditedNote(undefined)}
      />
      {cartLine.replacementSheet}
      {/* Below Checkout, an active guard would block the stack reset that opens a placed order. */}
      <DiscardChangesGuard hasChanges={isFocused && hasUnsavedNote} isSaving={cartLine.isSaving} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { backgroundColor: colors.card },
  scrollContent: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  panel: {
    flexGrow: 1,
    marginTop: -radius.banner,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 20,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.card,
  },
}));
