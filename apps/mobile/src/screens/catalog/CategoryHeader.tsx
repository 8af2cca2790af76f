import type { StoreCategory } from '@pasyal/core/contracts/enums';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../components/categories';
import { TOP_BAR_HEIGHT } from '../../components/CoverScreen';
import { useCoverInset } from '../../components/Screen';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useColors } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';

export function CategoryHeader({ category }: { category: StoreCategory }): ReactNode {
  const { title, tagline, illustration, tint } = CATEGORIES[category];
  const backgroundColor = useColors().tint[tint];
  const paddingTop = useCoverInset() + TOP_BAR_HEIGHT;
  return (
    <Row gap="md" style={[styles.header, { backgroundColor, paddingTop }]}>
      <Column fill gap="xs">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {tagline}
        </Text>
      </Column>
      <Illustration name={illustration} size={96} style={styles.artwork} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -spacing.gutter,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  artwork: { transform: [{ rotate: '6deg' }] },
});
