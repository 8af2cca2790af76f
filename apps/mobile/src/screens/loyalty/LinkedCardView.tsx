import type { LinkedCard } from '@pasyal/core/contracts/loyalty';
import { CENTAVOS_PER_POINT } from '@pasyal/core/rules/loyalty';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatCode } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import {
  useListLoyaltyEntriesInfiniteQuery,
  useListMemberOffersInfiniteQuery,
} from '../../api/loyalty';
import { CardSkeleton } from '../../components/CardSkeleton';
import { LoyaltyCardFace } from '../../components/LoyaltyCard';
import { QueryFallback } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { Notice } from '../../design-system/components/Notice';
import { QrCode } from '../../design-system/components/QrCode';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Text } from '../../design-system/components/Text';
import { LedgerRow } from './LedgerRow';
import { MemberOfferCard } from './MemberOfferCard';
import { UnlinkCardButton } from './UnlinkCardButton';

const ENTRY_PREVIEW_COUNT = 3;
const OFFER_PREVIEW_COUNT = 2;

export function LinkedCardView({
  card,
  onRefresh,
}: {
  card: LinkedCard;
  onRefresh: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  const entriesQuery = useListLoyaltyEntriesInfiniteQuery({});
  const offersQuery = useListMemberOffersInfiniteQuery({});
  const entries = entriesQuery.currentData?.pages[0]?.items.slice(0, ENTRY_PREVIEW_COUNT) ?? [];
  const offers = offersQuery.currentData?.pages[0]?.items.slice(0, OFFER_PREVIEW_COUNT) ?? [];
  const historyAction = { label: 'See all', onPress: () => navigation.navigate('LoyaltyHistory') };

  return (
    <ScreenScrollView
      onRefresh={() => Promise.all([onRefresh(), entriesQuery.refetch(), offersQuery.refetch()])}
    >
      <LoyaltyCardFace
        card={card}
        footer={
          card.holderName && (
            <Text variant="bodyMedium" color="white">
              {card.holderName}
            </Text>
          )
        }
      />
      <Card>
        <QrCode
          value={card.cardNumber}
          text={formatCode(card.cardNumber, 4)}
          hint="Show this at the counter for member offers."
        />
      </Card>

      <SectionHeader
        title="Points history"
        action={entries.length > 0 ? historyAction : undefined}
      />
      {!entriesQuery.currentData && (
        <QueryFallback query={entriesQuery} skeleton={<CardSkeleton height={186} rowCount={3} />} />
      )}
      {entries.length > 0 && (
        <Card>
          {entries.map(entry => (
            <LedgerRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
      <Notice
        tone="info"
        icon={Sparkles}
        title={`Earn 1 point for every ${formatPrice(CENTAVOS_PER_POINT)}`}
        message="Counted per store, after discounts, when you receive your order."
      />

      {offers.length > 0 && (
        <SectionHeader
          title="Member offers"
          action={{ label: 'See all', onPress: () => navigation.navigate('MemberOffers') }}
        />
      )}
      {offers.map(offer => (
        <MemberOfferCard key={offer.id} offer={offer} />
      ))}
      <UnlinkCardButton />
    </ScreenScrollView>
  );
}
