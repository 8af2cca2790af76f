import type { PromoSummary } from '@pasyal/core/contracts/promos';
import { formatPromoDate } from '@pasyal/core/rules/catalogLabels';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, type PressableProps } from 'react-native';
import { Halo } from '../../components/Halo';
import { RemoteImage } from '../../components/RemoteImage';
import { Badge } from '../../design-system/components/Badge';
import { Icon } from '../../design-system/components/Icon';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';

const BASE_HEIGHT = 164;
const MAX_FONT_SCALE = 1.4;

/** The carousel needs a fixed height, so the height follows the font scale. */
export function getBannerHeight(): number {
  return BASE_HEIGHT * Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);
}

interface PromoBannerProps {
  promo: PromoSummary;
  onPress: PressableProps['onPress'];
}

export function PromoBanner({ promo, onPress }: PromoBannerProps): ReactNode {
  const date = formatPromoDate(promo, useNow());
  return (
    <Touchable
      aria-label={`${promo.title}, ${date}`}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: promo.color }]}
    >
      <Column fill align="flex-start" style={styles.text}>
        <Badge tone="gold" label={date.toUpperCase()} />
        <Text
          variant="title"
          color="white"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {promo.title}
        </Text>
        <Row gap="xs">
          <Text variant="captionBold" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            See the promo
          </Text>
          <Icon icon={ArrowRight} color="gold" size={16} />
        </Row>
      </Column>
      <Column align="center" justify="center" style={styles.artwork}>
        <Halo innerSize={156} />
        <RemoteImage
          url={promo.imageUrl}
          fallback={<Illustration name="megaphone" size={88} />}
          style={styles.image}
        />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingLeft: 18,
    paddingRight: 14,
    borderRadius: radius.banner,
    overflow: 'hidden',
  },
  text: { gap: 6, paddingBottom: spacing.md },
  title: { fontSize: 22, lineHeight: 25 },
  artwork: { width: '40%', maxWidth: 136 },
  image: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.field,
    backgroundColor: 'transparent',
  },
});
