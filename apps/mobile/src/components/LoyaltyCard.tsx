import type { LinkedCard } from '@pasyal/core/contracts/loyalty';
import { CENTAVOS_PER_POINT } from '@pasyal/core/rules/loyalty';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetLoyaltyCardQuery } from '../api/loyalty';
import { BrandPanel } from '../design-system/components/BrandPanel';
import { Icon } from '../design-system/components/Icon';
import { Illustration } from '../design-system/components/Illustration';
import { Skeleton, SkeletonBlock } from '../design-system/components/Skeleton';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { Touchable } from '../design-system/components/Touchable';
import { palette } from '../design-system/tokens/colors';
import { radius, sizes, spacing } from '../design-system/tokens/layout';

/** The largest balance that fits a 320 pt screen in the largest type. */
const MAX_DISPLAY_POINTS = 999_999;

interface CardButtonProps {
  label: string;
  icon?: LucideIcon;
  isSecondary?: boolean;
  onPress: () => unknown;
}

function CardButton({ label, icon, isSecondary = false, onPress }: CardButtonProps): ReactNode {
  const color = isSecondary ? 'white' : 'ink';
  return (
    <Touchable onPress={onPress} style={styles.buttonTarget}>
      <Row style={[styles.button, isSecondary && styles.secondaryButton]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="captionBold" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface CardFrameProps {
  cardNumber?: string;
  footer?: ReactNode;
  children: ReactNode;
}

function CardFrame({ cardNumber, footer, children }: CardFrameProps): ReactNode {
  const lastDigits = cardNumber?.slice(-4);
  return (
    <BrandPanel>
      <Row>
        <Icon icon={Sparkles} color="gold" />
        <Column fill>
          <Text variant="bodyBold" color="white" maxFontSizeMultiplier={1.5}>
            Pasyal Rewards
          </Text>
        </Column>
        {lastDigits !== undefined && (
          <Text
            variant="small"
            color="white"
            maxFontSizeMultiplier={1.5}
            aria-label={`Card ending in ${lastDigits}`}
          >
            •••• {lastDigits}
          </Text>
        )}
      </Row>
      <Row>
        <Column fill>{children}</Column>
        <Illustration name="coin" size={64} />
      </Row>
      {footer ? <Row wrap>{footer}</Row> : null}
    </BrandPanel>
  );
}

function PointsBalance({ points }: { points: number }): ReactNode {
  return (
    <Row
      wrap
      align="baseline"
      accessible
      role="group"
      aria-label={formatCount(points, 'point')}
      style={styles.balance}
    >
      <Text variant={points > MAX_DISPLAY_POINTS ? 'priceTitle' : 'priceDisplay'} color="gold">
        {formatInteger(points)}
      </Text>
      <Text color="white">{points === 1 ? 'point' : 'points'}</Text>
    </Row>
  );
}

/** The card's artwork with its balance, or with the earning rate when `card` is null. */
export function LoyaltyCardFace({
  card,
  footer,
}: {
  card: LinkedCard | null;
  footer?: ReactNode;
}): ReactNode {
  return (
    <CardFrame cardNumber={card?.cardNumber} footer={footer}>
      {card ? (
        <PointsBalance points={card.pointsBalance} />
      ) : (
        <>
          <Text variant="title" color="gold">
            Earn as you shop
          </Text>
          <Text variant="small" color="white">
            {`1 point for every ${formatPrice(CENTAVOS_PER_POINT)}`}
          </Text>
        </>
      )}
    </CardFrame>
  );
}

/** The shopper's loyalty card with its actions, or the invitation to link one. */
export function LoyaltyCard(): ReactNode {
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useGetLoyaltyCardQuery({});
  const openLoyaltyScreen = (): void => navigation.navigate('Loyalty');

  if (!data && error && !isFetching) {
    return (
      <CardFrame footer={<CardButton label="Reload card" onPress={refetch} />}>
        <Text color="white">We couldn’t load your points.</Text>
      </CardFrame>
    );
  }
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock height={169} borderRadius={radius.banner} />
      </Skeleton>
    );
  }
  if (!data.card) {
    return (
      <LoyaltyCardFace
        card={null}
        footer={<CardButton icon={CreditCard} label="Link your card" onPress={openLoyaltyScreen} />}
      />
    );
  }
  return (
    <LoyaltyCardFace
      card={data.card}
      footer={
        <>
          <CardButton icon={QrCodeIcon} label="Show card" onPress={openLoyaltyScreen} />
          {data.offerCount > 0 && (
            <CardButton
              isSecondary
              label={formatCount(data.offerCount, 'member offer')}
              onPress={() => navigation.navigate('MemberOffers')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  balance: { rowGap: 0 },
  buttonTarget: { minHeight: sizes.tapTarget, justifyContent: 'center' },
  button: {
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
  },
  secondaryButton: { backgroundColor: palette.whiteOverlay },
});
