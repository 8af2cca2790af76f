import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPesos, formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeBlocker } from '../../components/cartIssues';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';

interface CartTotalBarProps {
  cart: Cart;
  /** True while the amounts of `cart` lack a change that is on screen. */
  isSaving: boolean;
}

export function CartTotalBar({ cart, isSaving }: CartTotalBarProps): ReactNode {
  const navigation = useNavigation();
  const needsAddress = cart.blockers[0] === 'addressRequired';
  const blocker = describeBlocker(cart);
  const total = formatPesos(cart.total);

  return (
    <BottomBar>
      {blocker !== undefined && (
        <Text variant="caption" color="secondary" align="center">
          {blocker}
        </Text>
      )}
      <Row wrap gap="md">
        <Column accessible role="group" aria-label={`Total: ${total}`} style={styles.total}>
          <Text variant="footnote" color="tertiary">
            {cart.deliveryFee > 0
              ? `Total with ${formatPrice(cart.deliveryFee)} delivery`
              : 'Total'}
          </Text>
          <Text
            variant="priceTitle"
            color={isSaving ? 'tertiary' : 'primary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {total}
          </Text>
        </Column>
        {needsAddress ? (
          <Button
            label="Add address"
            onPress={() => navigation.navigate('AddressForm', { isForCart: true })}
            style={styles.button}
          />
        ) : (
          <Button
            label="Checkout"
            trailingIcon={isSaving ? undefined : ArrowRight}
            disabled={blocker !== undefined}
            isLoading={isSaving}
            onPress={() => navigation.navigate('Checkout')}
            style={styles.button}
          />
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, button: { flexGrow: 2 } });
