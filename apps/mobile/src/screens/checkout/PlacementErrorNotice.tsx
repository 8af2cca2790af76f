import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { getRequestError } from '../../api/RequestError';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../design-system/components/Notice';
import { Text } from '../../design-system/components/Text';
import { radius } from '../../design-system/tokens/layout';
import { useAppSelector } from '../../store/hooks';

interface PlacementErrorNoticeProps {
  error: unknown;
  cartChanges: string[];
}

export function PlacementErrorNotice({ error, cartChanges }: PlacementErrorNoticeProps): ReactNode {
  const isUnconfirmed = useAppSelector(state => state.cart.unconfirmedOrder !== null);
  if (isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        title="We couldn’t confirm your order"
        message="Place it again. You won’t order or pay twice."
      />
    );
  }
  if (getRequestError(error)?.code !== 'CART_CHANGED') return <ErrorNotice error={error} />;

  return (
    <ScrollView style={styles.changes}>
      <Notice tone="warning" title={getErrorMessage(error)}>
        {cartChanges.map((message, index) => (
          <Text key={index} variant="caption" color="warning">
            {message}
          </Text>
        ))}
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A long list scrolls, so that it never pushes the button below it off the screen.
  changes: { flexGrow: 0, maxHeight: 200, borderRadius: radius.field },
});
