import type { PromoSummary } from '@pasyal/core/contracts/promos';
import { formatPromoDate, PROMO_KIND_LABELS } from '@pasyal/core/rules/catalogLabels';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../design-system/components/Card';
import { Gradient } from '../design-system/components/Gradient';
import { Illustration } from '../design-system/components/Illustration';
import { Column } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { palette } from '../design-system/tokens/colors';
import { radius } from '../design-system/tokens/layout';
import { useNow } from '../hooks/useNow';
import { RemoteImage } from './RemoteImage';

interface PromoCardProps {
  promo: PromoSummary;
  /** The mall whose stores a promo for every mall leads to. Defaults to the chosen mall. */
  mallId?: string;
}

export function PromoCard({ promo, mallId }: PromoCardProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card
      onPress={() => navigation.navigate('Promo', { promoId: promo.id, mallId })}
      style={styles.card}
    >
      <View>
        <Gradient
          colors={[promo.color, promo.color]}
          glow={{ color: palette.white, x: 0.5, y: 0.5 }}
          borderRadius={radius.field}
        />
        <RemoteImage
          url={promo.imageUrl}
          fallback={<Illustration name="megaphone" size={56} />}
          style={styles.image}
        />
      </View>
      <Column fill>
        <Text
          variant="footnoteBold"
          color={promo.kind === 'news' ? 'info' : 'error'}
          style={styles.date}
        >
          {`${PROMO_KIND_LABELS[promo.kind]} · ${formatPromoDate(promo, now)}`}
        </Text>
        <Text variant="bodyBold" numberOfLines={2}>
          {promo.title}
        </Text>
        <Text variant="caption" color="tertiary" numberOfLines={2}>
          {promo.excerpt}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  image: { width: 88, height: 88, borderRadius: radius.field, backgroundColor: 'transparent' },
  date: { textTransform: 'uppercase' },
});
