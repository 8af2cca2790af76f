import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import { formatSaleDiscount } from '@pasyal/core/rules/catalogLabels';
import { getPurchaseBlocker, type PurchaseBlocker } from '@pasyal/core/rules/purchaseBlocker';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../design-system/components/Badge';
import { Card } from '../design-system/components/Card';
import { Icon } from '../design-system/components/Icon';
import { Illustration } from '../design-system/components/Illustration';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { useColors } from '../design-system/theme';
import { radius, sizes, spacing } from '../design-system/tokens/layout';
import { useMall } from '../store/hooks';
import { AddButton } from './AddButton';
import { AddToCartControl } from './AddToCartControl';
import { CATEGORIES } from './categories';
import { FavoriteButton } from './FavoriteButton';
import { formatMonthlyPrice } from './installmentText';
import { Price } from './Price';
import { RemoteImage } from './RemoteImage';

/** At a larger scale, a long word breaks in a grid card. */
const GRID_MAX_FONT_SCALE = 1.5;

const GRID_IMAGE_ASPECT_RATIO = 1.15;
const ROW_PADDING = 10;
const STEPPER_WIDTH = 108;

const BLOCKER_LABELS: Record<PurchaseBlocker, string> = {
  soldOut: 'Sold out',
  dealsOnly: 'In store only',
  otherMall: 'At another mall',
  closed: 'Store closed',
  paused: 'Orders paused',
};

export type ProductLayout = 'grid' | 'row';

interface ContentProps {
  product: ProductSummary;
  blocker: PurchaseBlocker | undefined;
}

function ProductImage({
  product,
  style,
}: {
  product: ProductSummary;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const backgroundColor = useColors().tint[CATEGORIES[product.category].tint];
  return (
    <RemoteImage
      url={product.imageUrl}
      fallback={<Illustration name="bags" size={48} style={styles.faded} />}
      style={[style, { backgroundColor }, product.stock === 0 && styles.faded]}
    />
  );
}

function ProductPrice({
  product: { priceCentavos, salePriceCentavos },
}: {
  product: ProductSummary;
}): ReactNode {
  return (
    <Price currentCentavos={salePriceCentavos ?? priceCentavos} regularCentavos={priceCentavos} />
  );
}

function ProductPerk({ perk }: { perk: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start" style={styles.perk}>
      <Icon icon={Gift} color="warning" size={14} />
      <Text
        variant="footnote"
        color="warning"
        numberOfLines={2}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.perkText}
      >
        {perk}
      </Text>
    </Row>
  );
}

function GridContent({ product, blocker }: ContentProps): ReactNode {
  const { installment } = product;

  return (
    <>
      <Column gap="xs" justify="space-between" style={styles.gridText}>
        <View>
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {product.name}
          </Text>
          <Text
            variant="footnote"
            color="tertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {product.brandName}
          </Text>
          {product.perk ? <ProductPerk perk={product.perk} /> : null}
        </View>
        <View>
          {installment && (
            <Text
              variant="footnoteBold"
              color="accent"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >{`${formatMonthlyPrice(installment.monthlyCentavos)} × ${installment.months}`}</Text>
          )}
          {blocker && (
            <Badge tone="neutral" label={BLOCKER_LABELS[blocker]} style={styles.gridBlocker} />
          )}
          <ProductPrice product={product} />
        </View>
      </Column>
      <View>
        <ProductImage product={product} style={styles.gridImage} />
        {product.salePriceCentavos !== null && (
          <Badge
            tone="sale"
            label={formatSaleDiscount(product.priceCentavos, product.salePriceCentavos)}
            style={styles.saleBadge}
          />
        )}
      </View>
    </>
  );
}

function RowContent({ product, blocker }: ContentProps): ReactNode {
  return (
    <>
      <ProductImage product={product} style={styles.rowImage} />
      <Column fill justify="space-between">
        <View>
          <Text variant="bodyBold" numberOfLines={2}>
            {product.name}
          </Text>
          {product.description !== '' && (
            <Text variant="caption" color="tertiary" numberOfLines={1}>
              {product.description}
            </Text>
          )}
        </View>
        <Row wrap gap="xs">
          <ProductPrice product={product} />
          <Row justify="flex-end" style={styles.controlSlot}>
            {blocker && (
              <Badge tone="neutral" label={BLOCKER_LABELS[blocker]} style={styles.rowBlocker} />
            )}
          </Row>
        </Row>
      </Column>
    </>
  );
}

/** The controls overlay the card as siblings, so that screen readers reach each one separately. */
export const ProductCard = memo(function ProductCard({
  product,
  layout,
}: {
  product: ProductSummary;
  layout: ProductLayout;
}): ReactNode {
  const navigation = useNavigation();
  const blocker = getPurchaseBlocker(product, useMall().id);
  const cartControl = blocker ? (
    <AddButton disabled label={`Add ${product.name} to cart`} />
  ) : (
    <AddToCartControl product={product} />
  );
  const openProduct = (): void => navigation.navigate('Product', { productId: product.id });

  if (layout === 'row') {
    return (
      <View>
        <Card onPress={openProduct} style={styles.rowCard}>
          <RowContent product={product} blocker={blocker} />
        </Card>
        <View style={styles.rowControl}>{cartControl}</View>
      </View>
    );
  }
  return (
    <View style={styles.gridCell}>
      <Card onPress={openProduct} style={styles.gridCard}>
        <GridContent product={product} blocker={blocker} />
      </Card>
      <View style={styles.imageOverlay}>
        <FavoriteButton product={product} size="small" />
        <View style={styles.gridControl}>{cartControl}</View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  faded: { opacity: 0.5 },
  gridCell: { flexGrow: 1 },
  // Reversed so that screen readers announce the name before the badge on the image.
  gridCard: { flexGrow: 1, flexDirection: 'column-reverse', gap: 0, padding: 0 },
  gridImage: { width: '100%', aspectRatio: GRID_IMAGE_ASPECT_RATIO },
  gridText: { flexGrow: 1, paddingHorizontal: 11, paddingTop: 10, paddingBottom: spacing.md },
  gridControl: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  gridBlocker: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  imageOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: GRID_IMAGE_ASPECT_RATIO,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  saleBadge: { position: 'absolute', top: 10, left: 10 },
  perk: { marginTop: spacing.xs },
  perkText: { flex: 1 },
  rowCard: { flexDirection: 'row', padding: ROW_PADDING },
  rowImage: { width: 88, height: 88, borderRadius: radius.field },
  // Reserves the size of the stepper, so that adding the product never changes the row's height.
  controlSlot: { flexGrow: 1, minWidth: STEPPER_WIDTH, minHeight: sizes.tapTarget },
  rowBlocker: { marginRight: sizes.tapTarget + spacing.xs },
  rowControl: { position: 'absolute', right: ROW_PADDING, bottom: ROW_PADDING },
});
