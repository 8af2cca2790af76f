import type { InventoryItem } from '@pasyal/core/contracts/inventory';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatInteger } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateInventoryItemMutation } from '../../api/inventory';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { Badge, type BadgeProps } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Column, Row } from '../../design-system/components/Stack';
import { SwitchRow } from '../../design-system/components/SwitchRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../store/hooks';

const LOW_STOCK_THRESHOLD = 5;

function getStockBadge({ stock, soldOut }: InventoryItem): BadgeProps {
  if (soldOut) return { tone: 'error', label: 'Marked sold out' };
  if (stock === 0) return { tone: 'error', label: 'None left' };
  if (stock <= LOW_STOCK_THRESHOLD) return { tone: 'warning', label: `Only ${stock} left` };
  return { tone: 'success', label: `${formatInteger(stock)} in stock` };
}

export function InventoryCard({ item }: { item: InventoryItem }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const [updateItem] = useUpdateInventoryItemMutation();
  const name = formatLineName(item);

  return (
    <Card style={styles.card}>
      <SwitchRow
        aria-label={`Available: ${name}`}
        leading={<LineImage url={item.imageUrl} size={48} />}
        title={name}
        subtitle={`${formatPrice(item.priceCentavos)} · ${item.sku}`}
        isOn={!item.soldOut}
        disabled={isOffline}
        onChange={isAvailable =>
          updateItem({ variantId: item.id, soldOut: !isAvailable }).unwrap().catch(showError)
        }
      />
      <Column>
        <Divider />
        <Row wrap justify="space-between">
          <Badge {...getStockBadge(item)} />
          <LinkButton
            label="Set stock"
            aria-label={`Set stock: ${name}`}
            trailingIcon={ChevronRight}
            disabled={isOffline}
            onPress={() => navigation.navigate('StaffStock', { variantId: item.id })}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
