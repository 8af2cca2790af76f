import type { CartGroup, CartLine } from '@pasyal/core/contracts/carts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandLogo } from '../../components/BrandLogo';
import { describeGroupIssue } from '../../components/cartIssues';
import { Card } from '../../design-system/components/Card';
import { ConfirmSheet } from '../../design-system/components/ConfirmSheet';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Notice } from '../../design-system/components/Notice';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useErrorToast } from '../../hooks/useErrorToast';
import { changeLineQty } from '../../store/cartLines';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { CartLineRow } from './CartLineRow';

export function CartGroupCard({ group }: { group: CartGroup }): ReactNode {
  const { store, lines } = group;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const issue = describeGroupIssue(group);

  function changeQty(line: CartLine, qty: number): void {
    dispatch(changeLineQty(line.variantId, qty)).catch(showError);
  }

  function removeLines(): void {
    setIsConfirming(false);
    lines.forEach(line => changeQty(line, 0));
  }

  return (
    <Card>
      <Row>
        <BrandLogo brand={store.brand} size={28} />
        <Text variant="bodyBold" role="heading" numberOfLines={2} style={styles.brandName}>
          {store.brand.name}
        </Text>
        {issue ? (
          <LinkButton
            label="Remove all"
            aria-label={`Remove all from ${store.brand.name}`}
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
            style={styles.link}
          />
        ) : (
          <LinkButton
            label="Add more"
            aria-label={`Add more from ${store.brand.name}`}
            onPress={() => navigation.navigate('Store', { storeId: store.id })}
            style={styles.link}
          />
        )}
      </Row>
      {issue && <Notice tone="error" title={issue} />}
      {lines.map(line => (
        <CartLineRow key={line.variantId} line={line} onQtyChange={qty => changeQty(line, qty)} />
      ))}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove these items?"
        message={`Everything from ${store.brand.name} leaves your cart, with any notes.`}
        confirmLabel="Remove items"
        cancelLabel="Keep them"
        onConfirm={removeLines}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ brandName: { flex: 1 }, link: { marginVertical: -10 } });
