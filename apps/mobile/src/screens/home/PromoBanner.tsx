import type { PromoSummary } from '@pasyal/core/contracts/promos';
import { formatPromoDate } from '@pasyal/core/rules/catalogLabels';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Badge } from '../../design-system/components/Badge';
import { Gradient } from '../../design-system/components/Gradient';
import { Icon } from '../../design-system/components/Icon';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';

const BASE_HEIGHT = 164;
const MAX_FONT_SCALE = 1.4;

/** The carousel needs a fixed height, so the height follows the font scale. */
export function getBannerHeight(): number {
  return BASE_HEIGHT * Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);
}

export function PromoBanner({ promo }: { promo: PromoSummary }): ReactNode {
  const navigation = useNavigation();
  const date = formatPromoDate(promo, useNow());
  return (
    <Touchable
      aria-label={`${promo.title}, ${date}`}
      onPress={() => navigation.navigate('Promo', { promoId: promo.id })}
      style={[styles.banner, { backgroundColor: promo.color }]}
    >
      <Gradient
        colors={[promo.color, promo.color]}
        glow={{ color: palette.white, x: 1.02, y: 0.5 }}
        borderRadius={radius.banner}
      />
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
      <RemoteImage
        url={promo.imageUrl}
        fallback={<Illustration name="megaphone" size={88} />}
        style={styles.image}
      />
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
  },
  text: { gap: 6, paddingBottom: spacing.md },
  title: { fontSize: 22, lineHeight: 25 },
  image: {
    width: '40%',
    maxWidth: 136,
    aspectRatio: 1,
    borderRadius: radius.field,
    backgroundColor: 'transparent',
  },
});
