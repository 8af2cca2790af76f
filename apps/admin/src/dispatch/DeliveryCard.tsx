import { Box, Card, Divider, Link, Stack, Typography } from '@mui/material';
import type { Delivery } from '@pasyal/core/contracts/admin/dispatch';
import {
  formatDay,
  formatDayAndTime,
  formatTime,
  getInstant,
  getLocalDate,
} from '@pasyal/core/rules/manilaTime';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { Badge, type BadgeProps } from '../components/Badge';
import { BrandLogo, RecordName } from '../components/RecordName';
import { ContactRows } from '../orders/ContactRows';
import { getOrderPath, STATUS_BADGES } from '../orders/orderText';
import { CashNotice } from './CashNotice';
import { HandoverButton } from './handover';

function getScheduleBadge({ dispatchedAt, fulfillmentDate }: Delivery, now: string): BadgeProps {
  const today = getLocalDate(now);
  if (fulfillmentDate < today)
    return { label: `Due: ${formatDay(getInstant(fulfillmentDate), now)}`, tone: 'error' };
  if (dispatchedAt) return { label: `Left ${formatTime(dispatchedAt)}`, tone: 'info' };
  if (fulfillmentDate > today) return { label: 'For tomorrow', tone: 'neutral' };
  return { label: 'For today', tone: 'info' };
}

function StoreRow({ subOrder }: { subOrder: Delivery['subOrders'][number] }): ReactElement {
  const { store, status, itemCount } = subOrder;
  return (
    <Stack component="li" direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      <Box sx={{ flex: 1, minWidth: 0, fontSize: 14, fontWeight: 700 }}>
        <RecordName
          name={store.brand.name}
          detail={[formatCount(itemCount, 'item'), store.location].filter(Boolean).join(' · ')}
          image={<BrandLogo brand={store.brand} />}
        />
      </Box>
      {status !== 'out_for_delivery' && <Badge {...STATUS_BADGES[status]} />}
    </Stack>
  );
}

interface Props {
  delivery: Delivery;
  now: string;
  onHandover: () => void;
}

export function DeliveryCard({ delivery, now, onHandover }: Props): ReactElement {
  const orderNumber = formatOrderNumber(delivery.number);
  return (
    <Card component="article" aria-label={`Order ${orderNumber}`}>
      <Stack spacing={1.5} sx={{ p: 2 }}>
        <div>
          <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
            <Typography variant="h2" component="h3">
              <Link
                component={RouterLink}
                to={getOrderPath(delivery)}
                sx={{ fontWeight: 'inherit' }}
              >
                {orderNumber}
              </Link>
            </Typography>
            <Badge {...getScheduleBadge(delivery, now)} />
          </Stack>
          <Typography variant="caption" component="p" color="textSecondary">
            {delivery.mallName} · {formatDayAndTime(delivery.createdAt, now)}
          </Typography>
        </div>
        <Stack component="ul" spacing={1} sx={{ m: 0, p: 0 }}>
          {delivery.subOrders.map(subOrder => (
            <StoreRow key={subOrder.id} subOrder={subOrder} />
          ))}
        </Stack>
        <Divider />
        <ContactRows order={delivery} />
        <CashNotice delivery={delivery} />
        <HandoverButton status={delivery.status} onClick={onHandover} />
      </Stack>
    </Card>
  );
}
