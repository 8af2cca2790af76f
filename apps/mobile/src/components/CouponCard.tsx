import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card } from '../design-system/components/Card';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { useColors } from '../design-system/theme';
import { palette } from '../design-system/tokens/colors';
import { radius, spacing } from '../design-system/tokens/layout';
import type { TextVariant } from '../design-system/tokens/typography';

/** Returns the largest type in which `amount` fits the stub: "₱100", "₱10,000" or a longer one. */
function getAmountVariant(amount: string, isCompact: boolean): TextVariant {
  if (amount.length <= 4 && !isCompact) return 'title';
  return amount.length <= 7 ? 'heading' : 'footnoteBold';
}

interface CouponCardProps extends ComponentProps<typeof Card> {
  /** The discount: "30%" or "₱50". */
  amount: string;
  /** The brand's color. Omit it for a voucher. */
  color?: string;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isCompact?: boolean;
  /** Removes the color from a coupon that is used, expired or not applicable. */
  isInactive?: boolean;
}

function Perforation({ color }: { color: string }): ReactNode {
  return (
    <View style={styles.perforation}>
      <Svg width="100%" height="100%">
        <Line
          x1={3}
          y1={5}
          x2={3}
          y2="100%"
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
      </Svg>
    </View>
  );
}

/** A coupon or a voucher as a ticket. `children` are further lines below `subtitle`. */
export function CouponCard({
  amount,
  color = palette.royalBlue,
  title,
  subtitle,
  trailing,
  isCompact = false,
  isInactive = false,
  children,
  style,
  ...cardProps
}: CouponCardProps): ReactNode {
  const colors = useColors();
  const stubTextColor = isInactive ? 'neutral' : 'white';

  const numberOfLines = isCompact ? 1 : undefined;

  return (
    <Card {...cardProps} style={[styles.card, isCompact && styles.compactCard, style]}>
      <Column
        align="center"
        justify="center"
        style={[
          styles.stub,
          isCompact && styles.compactStub,
          { backgroundColor: isInactive ? colors.tone.neutral : color },
        ]}
      >
        <Text
          variant={getAmountVariant(amount, isCompact)}
          color={stubTextColor}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {amount}
        </Text>
        <Text variant="badge" color={stubTextColor} maxFontSizeMultiplier={1.3}>
          OFF
        </Text>
        <Perforation color={cardProps.isSelected ? colors.selected : colors.card} />
      </Column>
      <Row style={styles.body}>
        <Column style={styles.text}>
          <Text variant={isCompact ? 'label' : 'bodyBold'} numberOfLines={numberOfLines}>
            {title}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
          {children}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  compactCard: { borderRadius: radius.field },
  stub: { minWidth: 82, maxWidth: '40%', padding: 6 },
  compactStub: { minWidth: 62 },
  perforation: { position: 'absolute', top: 0, bottom: 0, right: -3, width: 6 },
  body: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
