import type { CartLine } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLineIssue } from '../../components/cartIssues';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { Badge } from '../../design-system/components/Badge';
import { Icon } from '../../design-system/components/Icon';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Column, Row } from '../../design-system/components/Stack';
import { Stepper } from '../../design-system/components/Stepper';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { selectLineQty } from '../../store/cartLines';
import { useAppSelector, useIsOffline } from '../../store/hooks';

interface CartLineRowProps {
  line: CartLine;
  onQtyChange: (qty: number) => void;
}

export function CartLineRow({ line, onQtyChange }: CartLineRowProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const qty = useAppSelector(state => selectLineQty(state, line.variantId));
  const name = formatLineName(line);
  const issue = describeLineIssue(line);
  const isAvailable = line.issue !== 'soldOut' && line.issue !== 'unavailable';

  return (
    <Row gap="md" align="flex-start">
      <View style={(!isAvailable || qty === 0) && styles.dimmed}>
        <LineImage url={line.imageUrl} size={58} />
      </View>
      <Column fill gap="xs">
        <Row wrap gap="xs" justify="flex-end">
          <Touchable
            accessibilityHint="Edits the note for the store"
            disabled={!isAvailable}
            onPress={() => navigation.navigate('CartNote', { variantId: line.variantId })}
            style={styles.details}
          >
            <Text variant="bodyMedium" color={isAvailable ? 'primary' : 'tertiary'}>
              {line.productName}
            </Text>
            {line.variantName !== '' && (
              <Text variant="caption" color="tertiary">
                {line.variantName}
              </Text>
            )}
            {isAvailable && (
              <>
                <Row gap="xs">
                  <Icon icon={PencilLine} color="tertiary" size={13} />
                  <Text variant="caption" color="tertiary" numberOfLines={2} style={styles.note}>
                    {line.note || 'Add a note'}
                  </Text>
                </Row>
                <Row wrap gap="xs" align="baseline">
                  <Text variant="price">{formatPrice(line.unitPriceCentavos * qty)}</Text>
                  {line.regularPriceCentavos !== null && (
                    <Text variant="footnote" color="tertiary" style={styles.regularPrice}>
                      {formatPrice(line.regularPriceCentavos * qty)}
                    </Text>
                  )}
                </Row>
              </>
            )}
            {issue && <Badge tone="error" label={issue} style={styles.badge} />}
          </Touchable>
          {isAvailable ? (
            <Stepper
              label={name}
              value={qty}
              min={0}
              max={line.maxQty}
              disabled={isOffline}
              onChange={nextQty => onQtyChange(Math.min(nextQty, line.maxQty))}
            />
          ) : (
            <LinkButton
              label="Remove"
              aria-label={`Remove ${name}`}
              disabled={isOffline || qty === 0}
              onPress={() => onQtyChange(0)}
            />
          )}
        </Row>
        {isAvailable && line.previousPriceCentavos !== null && (
          <Badge
            tone={line.unitPriceCentavos > line.previousPriceCentavos ? 'warning' : 'success'}
            label={`Price changed from ${formatPrice(line.previousPriceCentavos)} to ${formatPrice(line.unitPriceCentavos)}`}
            style={styles.badge}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  // With less room than flexBasis, the stepper wraps below the text.
  details: { flexGrow: 1, flexBasis: 135 },
  note: { flex: 1 },
  regularPrice: { textDecorationLine: 'line-through' },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
});
