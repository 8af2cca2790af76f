import type { PromoSummary } from '@pasyal/core/contracts/promos';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { Pagination } from 'react-native-reanimated-carousel';
import { PageCarousel } from '../../components/PageCarousel';
import { palette } from '../../design-system/tokens/colors';
import { spacing } from '../../design-system/tokens/layout';
import { motion } from '../../design-system/tokens/motion';
import { useIsForeground } from '../../hooks/useIsForeground';
import { getBannerHeight, PromoBanner } from './PromoBanner';

const DOT_STYLE = {
  width: 14,
  height: 4,
  borderRadius: 2,
  backgroundColor: palette.white,
  opacity: 0.45,
};
const ACTIVE_DOT_STYLE = { ...DOT_STYLE, backgroundColor: palette.gold, opacity: 1 };

export function BannerCarousel({ promos }: { promos: PromoSummary[] }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const canScroll = promos.length > 1;

  return (
    <View style={styles.container}>
      <PageCarousel
        data={promos}
        keyExtractor={promo => promo.id}
        renderItem={({ item, onPress }) => <PromoBanner promo={item} onPress={onPress} />}
        onItemPress={promo => navigation.navigate('Promo', { promoId: promo.id })}
        loop={canScroll}
        scrollEnabled={canScroll}
        autoplay={canScroll && isFocused && isForeground && !isMotionReduced}
        autoplayInterval={motion.bannerIntervalMs}
        progress={progress}
        style={{ height: getBannerHeight() }}
      />
      {canScroll && (
        <Pagination
          count={promos.length}
          progress={progress}
          dotStyle={DOT_STYLE}
          activeDotStyle={ACTIVE_DOT_STYLE}
          containerStyle={styles.pagination}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.gutter },
  pagination: {
    position: 'absolute',
    left: spacing.gutter + 18,
    bottom: 11,
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
