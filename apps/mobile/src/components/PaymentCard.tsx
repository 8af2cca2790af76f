import { formatPesos } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../design-system/components/Badge';
import { Card } from '../design-system/components/Card';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';

interface PaymentCardProps {
  leading: ReactNode;
  title: string;
  caption: string;
  amountCentavos: number;
  isRefund?: boolean;
  badge: BadgeProps;
  onPress: () => void;
}

/** One payment or refund in a list. */
export function PaymentCard({
  leading,
  title,
  caption,
  amountCentavos,
  isRefund = false,
  badge,
  onPress,
}: PaymentCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column fill gap="xs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="bodyBold" numberOfLines={2} style={styles.text}>
              {title}
            </Text>
            <Text variant="price" color={isRefund ? 'success' : 'primary'}>
              {`${isRefund ? '+' : ''}${formatPesos(amountCentavos)}`}
            </Text>
          </Row>
          <Row justify="space-between">
            <Text variant="caption" color="tertiary" style={styles.text}>
              {caption}
            </Text>
            <Badge {...badge} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
