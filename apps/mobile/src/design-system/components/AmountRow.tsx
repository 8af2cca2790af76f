import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  value: string;
  /** `credit` is for discounts and refunds. */
  kind?: 'item' | 'credit' | 'total';
}

/** One line of a bill or a receipt. */
export function AmountRow({ label, value, kind = 'item' }: AmountRowProps): ReactNode {
  const isTotal = kind === 'total';
  const valueVariant = value.includes('₱') ? 'amount' : 'smallMedium';
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} justify="space-between" gap="md">
      <Text
        variant={isTotal ? 'bodyBold' : 'small'}
        color={isTotal ? 'primary' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'price' : valueVariant}
        color={kind === 'credit' ? 'success' : 'primary'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { maxWidth: '68%' } });
