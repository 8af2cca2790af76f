import type { CartLine } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLineIssue } from '../../components/cartIssues';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { Price } from '../../components/Price';
import { Badge } from '../../design-system/components/Badge';
import { Icon } from '../../design-system/components/Icon';
import { IconButton } from '../../design-system/components/IconButton';
import { Column, Row } from '../../design-system/components/Stack';
import { Stepper } from '../../design-system/components/Stepper';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import type { TextColor } from '../../design-system/tokens/colors';
import { sizes, spacing } from '../../design-system/tokens/layout';
import { selectLineQty } from '../../store/cartLines';
import { useAppSelector, useIsOffline } from '../../store/hooks';

interface LineProps {
  line: CartLine;
}

function LineName({ line, color }: LineProps & { color?: TextColor }): ReactNode {
  return (
    <Text variant="bodyMedium" color={color}>
      {line.productName}
      {line.variantName !== '' && (
        <Text variant="small" color="tertiary">{` · ${line.variantName}`}</Text>
      )}
    </Text>
  );
}

function NoteButton({ line }: LineProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Edits the note for the store"
      onPress={() => navigation.navigate('CartNote', { variantId: line.variantId })}
      style={styles.noteButton}
    >
      <LineName line={line} />
      <Row gap="xs">
        <Icon icon={PencilLine} color="tertiary" size={13} />
        <Text variant="caption" color="tertiary" numberOfLines={2} style={styles.note}>
          {line.note || 'Add a note'}
        </Text>
      </Row>
    </Touchable>
  );
}

function PriceChangeBadge({
  line: { previousPriceCentavos, unitPriceCentavos },
}: LineProps): ReactNode {
  if (previousPriceCentavos === null) return null;

  return (
    <Badge
      tone={unitPriceCentavos > previousPriceCentavos ? 'warning' : 'success'}
      label={`Price changed from ${formatPrice(previousPriceCentavos)} to ${formatPrice(unitPriceCentavos)}`}
      style={styles.badge}
    />
  );
}

interface CartLineRowProps extends LineProps {
  onQtyChange: (qty: number) => void;
}

export function CartLineRow({ line, onQtyChange }: CartLineRowProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const qty = useAppSelector(state => selectLineQty(state, line.variantId));
  const name = formatLineName(line);
  const issue = describeLineIssue(line);
  const issueBadge = issue && <Badge tone="error" label={issue} style={styles.badge} />;
  const image = <LineImage url={line.imageUrl} size={60} />;

  if (line.issue === 'soldOut' || line.issue === 'unavailable') {
    return (
      <Row gap="md">
        <View style={styles.dimmed}>{image}</View>
        <Column fill>
          <LineName line={line} color="tertiary" />
          {issueBadge}
        </Column>
        <IconButton
          icon={Trash}
          label={`Remove ${name}`}
          disabled={isOffline || qty === 0}
          onPress={() => onQtyChange(0)}
        />
      </Row>
    );
  }

  return (
    <Row gap="md" align="flex-start" style={qty === 0 && styles.dimmed}>
      <Touchable
        aria-label={`View ${line.productName}`}
        onPress={() => navigation.navigate('Product', { productId: line.productId }, { pop: true })}
      >
        {image}
      </Touchable>
      <Column fill>
        <NoteButton line={line} />
        <Row wrap gap="xs" justify="space-between">
          <Price
            currentCentavos={line.unitPriceCentavos * qty}
            regularCentavos={(line.regularPriceCentavos ?? line.unitPriceCentavos) * qty}
          />
          <Stepper
            label={name}
            value={qty}
            min={0}
            max={line.maxQty}
            disabled={isOffline}
            onChange={nextQty => onQtyChange(Math.min(nextQty, line.maxQty))}
          />
        </Row>
        {issueBadge}
        <PriceChangeBadge line={line} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  noteButton: { minHeight: sizes.tapTarget },
  note: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
