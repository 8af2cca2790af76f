import type { OrderLine } from '@pasyal/core/contracts/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLineName } from '../../components/formatLineName';
import { Badge } from '../../design-system/components/Badge';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';

export function StaffOrderLine({ line }: { line: OrderLine }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible align="flex-start" style={styles.line}>
      <View style={styles.qty}>
        <Text variant="button" color={line.outOfStock ? 'tertiary' : 'accent'}>
          {line.qty}
        </Text>
      </View>
      <Column fill gap="xs" align="flex-start" style={styles.details}>
        <Text
          variant="bodyMedium"
          color={line.outOfStock ? 'tertiary' : 'primary'}
          style={line.outOfStock && styles.removed}
        >
          {formatLineName(line)}
        </Text>
        {line.outOfStock && <Badge tone="error" label="Out of stock" />}
        {!line.outOfStock && line.note !== '' && (
          <View style={styles.note}>
            <Text variant="captionBold" color="warning">
              {line.note}
            </Text>
          </View>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { gap: 10 },
  qty: {
    minWidth: 30,
    padding: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.selected,
  },
  details: { paddingTop: spacing.xs },
  removed: { textDecorationLine: 'line-through' },
  note: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.tone.warning,
  },
}));
