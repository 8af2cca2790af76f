import type { MemberOffer } from '@pasyal/core/contracts/loyalty';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useListMemberOffersInfiniteQuery } from '../../api/loyalty';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import { IconButton } from '../../design-system/components/IconButton';
import type { ScreenProps } from '../../navigation/params';
import { MemberOfferCard } from './MemberOfferCard';
import { MembersOnly } from './MembersOnly';

function renderOffer(offer: MemberOffer): ReactNode {
  return <MemberOfferCard offer={offer} />;
}

export function MemberOffersScreen({ navigation }: ScreenProps<'MemberOffers'>): ReactNode {
  const query = useListMemberOffersInfiniteQuery({});
  return (
    <Screen>
      <Header
        title="Member offers"
        subtitle="Show your card at the counter"
        actions={
          <IconButton
            icon={QrCodeIcon}
            label="Show card"
            color="accent"
            onPress={() => navigation.navigate('Loyalty', undefined, { pop: true })}
          />
        }
      />
      <MembersOnly error={query.error}>
        <PagedList
          query={query}
          renderItem={renderOffer}
          skeleton={<CardSkeleton hasFooter height={136} imageSize={46} count={4} />}
          emptyState={
            <EmptyState
              illustration="gift"
              tint="amber"
              title="No member offers right now"
              message="New offers from our brands will show up here."
              action={{
                label: 'Browse deals',
                onPress: () => navigation.popTo('Main', { screen: 'Deals' }),
              }}
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
