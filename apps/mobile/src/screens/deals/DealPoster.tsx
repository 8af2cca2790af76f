import type { Deal } from '@pasyal/core/contracts/promotions';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatInteger } from '@pasyal/core/rules/text';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BrandLogo } from '../../components/BrandLogo';
import { RemoteImage } from '../../components/RemoteImage';
import { Badge } from '../../design-system/components/Badge';
import { CARD_PADDING } from '../../design-system/components/Card';
import { DashedDivider } from '../../design-system/components/Divider';
import { Gradient } from '../../design-system/components/Gradient';
import { Icon } from '../../design-system/components/Icon';
import { Illustration } from '../../design-system/components/Illustration';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Notice } from '../../design-system/components/Notice';
import { ProgressBar } from '../../design-system/components/ProgressBar';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { DEAL_CATEGORY_APPEARANCE } from './dealCategories';
import type { SwipeAction } from './SwipeCard';

const GLOW = { color: palette.gold, x: 0.78, y: 0.8 };
/** From this share of claimed coupons, the remaining count is highlighted. */
const LOW_STOCK_CLAIMED_FRACTION = 0.8;
const COMPACT_IMAGE_SIZE = 104;
const CLAIM_ACTION = { name: 'claim', label: 'Claim' };
const SKIP_ACTION = { name: 'skip', label: 'Skip' };

interface DealPosterProps {
  deal: Deal;
  /** For a short screen: the image is beside the discount and not below it. */
  isCompact: boolean;
  isClaimable: boolean;
  /** Why the deal cannot be claimed, or why its claim failed. */
  warning?: string;
  /** Called for a screen reader's action. */
  onAction: (action: SwipeAction) => void;
  onOpenTerms: () => void;
}

function Artwork({ deal, isCompact }: Pick<DealPosterProps, 'deal' | 'isCompact'>): ReactNode {
  const styles = useStyles();
  const { label, illustration } = DEAL_CATEGORY_APPEARANCE[deal.category];
  return (
    <View style={[styles.artwork, isCompact && styles.compactArtwork]}>
      <Gradient colors={[deal.brand.color, deal.brand.color]} glow={GLOW} />
      <Column fill={isCompact} align="flex-start">
        <Badge
          tone="overlay"
          label={label.toUpperCase()}
          style={!isCompact && styles.cornerBadge}
        />
        <Text
          variant="display"
          color="white"
          allowFontScaling={false}
          style={isCompact ? styles.compactDiscount : styles.discount}
        >
          {deal.discountPct}%
        </Text>
        <Text variant={isCompact ? 'heading' : 'title'} color="white" numberOfLines={2}>
          off {deal.subject}
        </Text>
      </Column>
      <View style={isCompact ? styles.compactImageArea : styles.imageArea}>
        <RemoteImage
          url={deal.imageUrl}
          rendition="detail"
          fallback={
            <Illustration
              name={illustration}
              size={COMPACT_IMAGE_SIZE}
              style={styles.illustration}
            />
          }
          style={styles.image}
        />
      </View>
    </View>
  );
}

function Availability({ deal }: { deal: Deal }): ReactNode {
  const claimedFraction = deal.claimedQty / deal.totalQty;
  const color = claimedFraction >= LOW_STOCK_CLAIMED_FRACTION ? 'error' : 'accent';
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon icon={Clock} color="secondary" size={15} />
        <Column fill>
          <Text variant="caption" color="secondary">
            Until {formatInManila(deal.validTo, 'MMM d')}
          </Text>
        </Column>
        <Text variant="captionBold" color={color}>
          {formatInteger(deal.totalQty - deal.claimedQty)} of {formatInteger(deal.totalQty)} left
        </Text>
      </Row>
      <ProgressBar fraction={claimedFraction} color={color} />
    </Column>
  );
}

/** The face of a card in the stack. It fills the height of its parent. */
export function DealPoster({
  deal,
  isCompact,
  isClaimable,
  warning,
  onAction,
  onOpenTerms,
}: DealPosterProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.poster}>
      <View
        accessible
        role="group"
        aria-label={`${deal.discountPct}% off ${deal.subject} at ${deal.brand.name}`}
        accessibilityActions={isClaimable ? [CLAIM_ACTION, SKIP_ACTION] : [SKIP_ACTION]}
        onAccessibilityAction={event => onAction(event.nativeEvent.actionName as SwipeAction)}
        style={styles.cover}
      >
        <Artwork deal={deal} isCompact={isCompact} />
      </View>
      <Column
        gap={isCompact ? 'sm' : 'md'}
        style={[styles.details, isCompact && styles.compactDetails]}
      >
        <Row gap="md">
          <BrandLogo brand={deal.brand} size={42} />
          <Column fill>
            <Text variant="button" numberOfLines={1}>
              {deal.brand.name}
            </Text>
            <Text variant="caption" color="secondary">
              {`Up to ${formatPrice(deal.maxDiscountCentavos)} off`}
            </Text>
          </Column>
          <LinkButton label="Terms" onPress={onOpenTerms} />
        </Row>
        {warning === undefined ? (
          <>
            <DashedDivider />
            <Availability deal={deal} />
          </>
        ) : (
          <Notice tone="error" title={warning} />
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  cover: { flexGrow: 1 },
  artwork: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: spacing.md },
  compactArtwork: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  cornerBadge: { position: 'absolute', top: spacing.xs, right: 0 },
  discount: { fontSize: 76, lineHeight: 80, letterSpacing: -2.5 },
  compactDiscount: { fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  imageArea: { flexGrow: 1, minHeight: COMPACT_IMAGE_SIZE },
  compactImageArea: { width: COMPACT_IMAGE_SIZE, height: COMPACT_IMAGE_SIZE },
  illustration: { width: '86%', height: '86%' },
  image: {
    position: 'absolute',
    right: 0,
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: radius.card,
    backgroundColor: 'transparent',
  },
  details: { padding: spacing.lg },
  compactDetails: {
    paddingTop: spacing.sm,
    paddingBottom: CARD_PADDING,
    paddingHorizontal: spacing.md,
  },
}));
