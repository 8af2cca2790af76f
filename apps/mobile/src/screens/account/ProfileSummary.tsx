import { isTicketUsable } from '@pasyal/core/rules/eventState';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useListRegistrationsQuery } from '../../api/events';
import { useGetLoyaltyCardQuery } from '../../api/loyalty';
import { useListMyCouponsQuery } from '../../api/promotions';
import { listUserDiscounts } from '../../components/userDiscounts';
import { Card } from '../../design-system/components/Card';
import { Illustration } from '../../design-system/components/Illustration';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { IllustrationName } from '../../design-system/tokens/illustrations';
import { spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';

interface CountTileProps {
  illustration: IllustrationName;
  /** In the singular. */
  noun: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  destination: 'Loyalty' | 'MyCoupons' | 'MyRegistrations';
}

function CountTile({ illustration, noun, count, destination }: CountTileProps): ReactNode {
  const navigation = useNavigation();
  const label = count === 1 ? noun : `${noun}s`;
  return (
    <Card
      aria-label={count === undefined ? label : formatCount(count, noun)}
      onPress={() => navigation.navigate(destination)}
      style={styles.tile}
    >
      <Illustration name={illustration} size={32} style={styles.illustration} />
      <Text variant="heading">{count === undefined ? '–' : formatInteger(count)}</Text>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

/** The shopper's points, usable coupons and vouchers, and event tickets. */
export function ProfileSummary(): ReactNode {
  const now = useNow();
  const { data: loyalty } = useGetLoyaltyCardQuery({});
  const { data: myCoupons } = useListMyCouponsQuery({});
  const { data: registrations } = useListRegistrationsQuery({});
  const discounts = myCoupons && listUserDiscounts(myCoupons, now);

  return (
    <Row wrap align="stretch">
      <CountTile
        illustration="coin"
        noun="Point"
        count={loyalty && (loyalty.card?.pointsBalance ?? 0)}
        destination="Loyalty"
      />
      <CountTile
        illustration="gift"
        noun="Coupon"
        count={discounts?.filter(({ status }) => status === 'claimed').length}
        destination="MyCoupons"
      />
      <CountTile
        illustration="ticket"
        noun="Ticket"
        count={registrations?.filter(({ event }) => isTicketUsable(event, now)).length}
        destination="MyRegistrations"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 76, alignItems: 'center', gap: 0, padding: 10 },
  illustration: { marginBottom: spacing.xs },
});
