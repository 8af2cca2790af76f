import type { PromoDetail } from '@pasyal/core/contracts/promos';
import { formatPeriod, hasPeriodEnded, PROMO_KIND_LABELS } from '@pasyal/core/rules/catalogLabels';
import { formatDay } from '@pasyal/core/rules/manilaTime';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { CoverHeader } from '../../components/CoverHeader';
import { DetailRow } from '../../components/DetailRow';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Notice } from '../../design-system/components/Notice';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';

function PromoTerms({ promo: { terms, permitNumber } }: { promo: PromoDetail }): ReactNode {
  if (terms === '' && permitNumber === null) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" role="heading">
          Terms and conditions
        </Text>
        {terms !== '' && (
          <Text variant="caption" color="secondary">
            {terms}
          </Text>
        )}
        {permitNumber !== null && (
          <Text variant="footnote" color="tertiary" selectable>
            {`Promo permit no. ${permitNumber}`}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function PromoArticle({ promo }: { promo: PromoDetail }): ReactNode {
  const now = useNow();
  const isNews = promo.kind === 'news';
  return (
    <>
      <CoverHeader
        imageUrl={null}
        emblemUrl={promo.imageUrl}
        illustration="megaphone"
        color={promo.color}
      >
        <Column gap="sm">
          <Row>
            <Badge tone={isNews ? 'info' : 'gold'} label={PROMO_KIND_LABELS[promo.kind]} />
          </Row>
          <Text variant="title" role="heading">
            {promo.title}
          </Text>
          <DetailRow
            icon={CalendarDays}
            text={isNews ? formatDay(promo.startsAt, now) : formatPeriod(promo)}
          />
          <DetailRow icon={MapPin} text={promo.mallName ?? 'All Pasyal malls'} />
        </Column>
      </CoverHeader>
      {!isNews && hasPeriodEnded(promo, now) && (
        <Notice tone="neutral" title="This promo has ended" />
      )}
      <Text color="secondary">{promo.body}</Text>
      <PromoTerms promo={promo} />
    </>
  );
}
