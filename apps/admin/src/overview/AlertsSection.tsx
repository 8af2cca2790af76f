import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import { OVERDUE_MINUTES } from '@pasyal/core/contracts/admin/orders';
import type { Overview } from '@pasyal/core/contracts/admin/reports';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatCount } from '@pasyal/core/rules/text';
import {
  Bike,
  ChevronRight,
  CircleCheck,
  Package,
  Timer,
  Undo2,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { EmptyState } from '../components/EmptyState';
import { Section } from '../components/Section';
import { getListPath } from '../lists/getListPath';
import { tones, type Tone } from '../theme';
import { formatRecentTime } from './formatRecentTime';

interface AlertLinkProps {
  Icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  path: string;
}

function AlertLink({ Icon, tone, title, detail, path }: AlertLinkProps): ReactElement {
  return (
    <ButtonBase
      component={RouterLink}
      to={path}
      sx={{
        ...tones[tone],
        gap: 1.5,
        px: 1.75,
        py: 1.125,
        borderRadius: '16px',
        '&:hover': { filter: 'brightness(0.97)' },
      }}
    >
      <Icon size={20} />
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography sx={{ fontSize: 14, fontWeight: 700 }}>{title}</Typography>
        <Typography variant="caption" component="p" noWrap sx={{ lineHeight: 1.4 }}>
          {detail}
        </Typography>
      </Box>
      <ChevronRight size={18} />
    </ButtonBase>
  );
}

interface Props {
  overview: Overview;
  mallId: string | undefined;
}

function AlertLinks({ overview: { alerts, now }, mallId }: Props): ReactElement {
  const { overdueOrders, readyDeliveries, failedRefunds, soldOutProducts } = alerts;
  return (
    <Stack spacing={1.25}>
      {overdueOrders.count > 0 && (
        <AlertLink
          Icon={Timer}
          tone="error"
          title={`${formatCount(overdueOrders.count, 'order')} waiting over ${OVERDUE_MINUTES} minutes`}
          detail={overdueOrders.brandNames.join(', ')}
          path={getListPath('orders', { mallId, status: 'overdue' })}
        />
      )}
      {readyDeliveries.oldestCreatedAt && (
        <AlertLink
          Icon={Bike}
          tone="warning"
          title={`${formatCount(readyDeliveries.count, 'delivery', 'deliveries')} ready to dispatch`}
          detail={`Oldest order: ${formatRecentTime(readyDeliveries.oldestCreatedAt, now)}`}
          path={mallId ? `/dispatch?mallId=${mallId}` : '/dispatch'}
        />
      )}
      {failedRefunds.nextAttemptAt && (
        <AlertLink
          Icon={Undo2}
          tone="warning"
          title={`${formatCount(failedRefunds.count, 'refund')} failed`}
          detail={`Retrying at ${formatTime(failedRefunds.nextAttemptAt)}`}
          path={getListPath('refunds', { mallId, state: 'failed' })}
        />
      )}
      {soldOutProducts.count > 0 && (
        <AlertLink
          Icon={Package}
          tone="info"
          title={`${formatCount(soldOutProducts.count, 'product')} sold out`}
          detail={`In ${formatCount(soldOutProducts.storeCount, 'store')}`}
          path={getListPath('products', { mallId, soldOut: 'true' })}
        />
      )}
    </Stack>
  );
}

export function AlertsSection(props: Props): ReactElement {
  const hasAlerts = Object.values(props.overview.alerts).some(alert => alert.count > 0);
  return (
    <Section title="Needs attention">
      {hasAlerts ? (
        <AlertLinks {...props} />
      ) : (
        <EmptyState
          Icon={CircleCheck}
          tone="success"
          title="All caught up"
          text="Nothing is waiting for you."
        />
      )}
    </Section>
  );
}
