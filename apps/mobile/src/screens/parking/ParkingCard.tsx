import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CARD_PADDING } from '../../design-system/components/Card';
import { Illustration } from '../../design-system/components/Illustration';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useColors } from '../../design-system/theme';
import type { Tint } from '../../design-system/tokens/colors';
import { spacing } from '../../design-system/tokens/layout';

/** The longest value that fits a 320 pt screen in the largest type. */
const MAX_DISPLAY_LENGTH = 10;

interface ParkingCardProps {
  tint: Tint;
  /** Centered below the illustration. */
  heading: ReactNode;
  children: ReactNode;
}

export function ParkingCard({ tint, heading, children }: ParkingCardProps): ReactNode {
  const backgroundColor = useColors().tint[tint];
  return (
    <Card style={styles.card}>
      <Column align="center" style={[styles.heading, { backgroundColor }]}>
        <Illustration name="car" size={96} />
        {heading}
      </Column>
      <Column style={styles.rows}>{children}</Column>
    </Card>
  );
}

/** The main value of a ParkingCard, below its label. */
export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} align="center">
      <Text variant="small" color="secondary" align="center">
        {label}
      </Text>
      <Text
        variant={value.length > MAX_DISPLAY_LENGTH ? 'priceTitle' : 'priceDisplay'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xs },
  rows: { gap: 10, padding: CARD_PADDING },
  value: { fontVariant: ['tabular-nums'] },
});
