import type { AdminLoyaltyCard, AdminMemberOffer } from '@pasyal/core/contracts/admin/loyalty';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatCode, formatInteger } from '@pasyal/core/rules/text';
import { Gift, Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { BrandLogo, RecordName, Thumbnail } from '../components/RecordName';
import { ValidityBadge } from '../components/ValidityBadge';
import { formatLocalDate } from '../formatDates';
import { SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import { ListTabs } from '../lists/ListTabs';
import type { Column } from '../lists/RecordTable';

const TABS = { '/loyalty-cards': 'Cards', '/member-offers': 'Member offers' };

const CARD_COLUMNS: Column<AdminLoyaltyCard>[] = [
  {
    label: 'Card',
    sortField: 'cardNumber',
    render: card => (
      <RecordName name={formatCode(card.cardNumber, 4)} image={<Thumbnail Icon={Sparkles} />} />
    ),
  },
  {
    label: 'Holder',
    render: card => (
      <RecordName
        name={card.holderName ?? 'No name'}
        detail={formatMobileNumber(card.holderPhone ?? card.holderEmail ?? '')}
      />
    ),
  },
  {
    label: 'App account',
    render: card =>
      card.linked ? (
        <Badge label="Linked" tone="success" />
      ) : (
        <Badge label="Not linked" tone="neutral" />
      ),
  },
  {
    label: 'Points',
    align: 'right',
    render: card => <strong>{formatInteger(card.pointsBalance)}</strong>,
  },
];

export function LoyaltyCardList(): ReactElement {
  return (
    <ListPage
      title="Loyalty"
      subtitle="The cards that shoppers link to earn points"
      createLabel="New card"
      columns={CARD_COLUMNS}
      sort={{ field: 'cardNumber', order: 'ASC' }}
      filters={
        <>
          <SearchFilter label="Search by card number, name, mobile number or email" />
          <SelectFilter
            source="linked"
            label="App account"
            emptyLabel="All cards"
            options={{ true: 'Linked', false: 'Not linked' }}
          />
        </>
      }
      empty={{
        Icon: Sparkles,
        title: 'No loyalty cards yet',
        text: 'Shoppers can link only the cards listed here. To add many at once, use Import and export.',
      }}
    >
      <ListTabs tabs={TABS} />
    </ListPage>
  );
}

const OFFER_COLUMNS: Column<AdminMemberOffer>[] = [
  {
    label: 'Offer',
    sortField: 'title',
    render: offer => (
      <RecordName
        name={offer.title}
        detail={offer.brand.name}
        image={<BrandLogo brand={offer.brand} />}
      />
    ),
  },
  { label: 'Valid until', sortField: 'validTo', render: offer => formatLocalDate(offer.validTo) },
  { label: 'Status', render: offer => <ValidityBadge status={offer.status} /> },
];

export function MemberOfferList(): ReactElement {
  return (
    <ListPage
      title="Loyalty"
      subtitle="Brand offers for shoppers with a linked card"
      createLabel="New offer"
      columns={OFFER_COLUMNS}
      sort={{ field: 'validTo', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by offer or brand" />
          <SelectFilter
            source="status"
            label="Status"
            emptyLabel="Any status"
            options={{ active: 'Active', expired: 'Expired' }}
          />
        </>
      }
      empty={{
        Icon: Gift,
        title: 'No member offers yet',
        text: 'Give card holders a reason to visit a brand, such as a free drink with any meal.',
      }}
    >
      <ListTabs tabs={TABS} />
    </ListPage>
  );
}
