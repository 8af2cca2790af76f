import { formatPrice } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListInstallmentPlansQuery } from '../../api/catalog';
import { BrandPanel } from '../../design-system/components/BrandPanel';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';

export function InstallmentPlans(): ReactNode {
  const { data: plans = [] } = useListInstallmentPlansQuery({});
  if (plans.length === 0) return null;
  return (
    <BrandPanel style={styles.panel}>
      <Row>
        <Column fill>
          <Text variant="heading" color="white" role="heading">
            Pay monthly
          </Text>
          <Text variant="caption" color="whiteMuted">
            Choose a plan at checkout when your cart has only gadgets.
          </Text>
        </Column>
        <Illustration name="card" size={52} />
      </Row>
      <Row wrap align="stretch">
        {plans.map(({ id, months, interestPct, minAmountCentavos }) => (
          <View key={id} accessible style={styles.plan}>
            <Text variant="bodyBold" color="white">{`${months} months`}</Text>
            <Text variant="footnoteBold" color="gold">{`${interestPct}% interest`}</Text>
            <Text variant="footnote" color="white">
              {minAmountCentavos > 0
                ? `Spend at least\n${formatPrice(minAmountCentavos)}`
                : 'No minimum'}
            </Text>
          </View>
        ))}
      </Row>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: 14 },
  plan: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.whiteOverlay,
    backgroundColor: palette.royalBlue,
  },
});
