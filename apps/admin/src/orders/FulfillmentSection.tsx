import { Stack } from '@mui/material';
import type { AdminOrder } from '@pasyal/core/contracts/admin/orders';
import type { ReactElement } from 'react';
import { Section } from '../components/Section';
import { formatLocalDate } from '../formatDates';
import { ContactRows } from './ContactRows';
import { formatFulfillment } from './orderText';

export function FulfillmentSection({ order }: { order: AdminOrder }): ReactElement {
  return (
    <Section
      title={formatFulfillment(order)}
      description={`For ${formatLocalDate(order.fulfillmentDate)}`}
    >
      <Stack spacing={1.5}>
        <ContactRows order={order} />
      </Stack>
    </Section>
  );
}
