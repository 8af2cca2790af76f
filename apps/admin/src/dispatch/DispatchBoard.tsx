import { Box, Skeleton, Stack, Typography } from '@mui/material';
import type { Delivery, DispatchQueues } from '@pasyal/core/contracts/admin/dispatch';
import { formatInteger } from '@pasyal/core/rules/text';
import { Bike, CookingPot, PackageCheck, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { CardSkeleton } from '../components/CardSkeleton';
import { colors, tones, type Tone } from '../theme';
import { DeliveryCard } from './DeliveryCard';

interface Stage {
  queueName: Exclude<keyof DispatchQueues, 'now'>;
  title: string;
  Icon: LucideIcon;
  tone: Tone;
  emptyText: string;
}

const STAGES: Stage[] = [
  {
    queueName: 'preparing',
    title: 'Being prepared',
    Icon: CookingPot,
    tone: 'warning',
    emptyText: 'No store is preparing a delivery.',
  },
  {
    queueName: 'ready',
    title: 'Ready for a rider',
    Icon: PackageCheck,
    tone: 'success',
    emptyText: 'A delivery moves here once all its stores are ready.',
  },
  {
    queueName: 'dispatched',
    title: 'Out for delivery',
    Icon: Bike,
    tone: 'info',
    emptyText: 'No rider is on the way.',
  },
];

const BOARD_STYLE = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: 'repeat(auto-fit, minmax(min(280px, 100%), 1fr))',
};

const COLUMN_STYLE = { minWidth: 0, p: 1, borderRadius: '26px', bgcolor: colors.muted };

interface Props {
  queues: DispatchQueues;
  onHandover: (delivery: Delivery) => void;
}

function ColumnNote({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="body2" color="textSecondary" sx={{ p: 3, textAlign: 'center' }}>
      {text}
    </Typography>
  );
}

function StageColumn({ stage, queues, onHandover }: Props & { stage: Stage }): ReactElement {
  const { items, totalCount } = queues[stage.queueName];
  const hiddenCount = totalCount - items.length;
  return (
    <Stack component="section" aria-label={stage.title} spacing={1} sx={COLUMN_STYLE}>
      <Stack direction="row" spacing={1} sx={{ alignItems: 'center', px: 1.5, py: 1 }}>
        <stage.Icon size={20} color={tones[stage.tone].color} />
        <Typography variant="h3" component="h2" sx={{ flex: 1 }}>
          {stage.title}
        </Typography>
        <Badge label={formatInteger(totalCount)} tone={stage.tone} />
      </Stack>
      {items.map(delivery => (
        <DeliveryCard
          key={delivery.id}
          delivery={delivery}
          now={queues.now}
          onHandover={() => onHandover(delivery)}
        />
      ))}
      {totalCount === 0 && <ColumnNote text={stage.emptyText} />}
      {hiddenCount > 0 && (
        <ColumnNote
          text={`${formatInteger(hiddenCount)} more. Search or choose a mall to find one.`}
        />
      )}
    </Stack>
  );
}

export function hasDeliveries(queues: DispatchQueues): boolean {
  return STAGES.some(stage => queues[stage.queueName].totalCount > 0);
}

export function DispatchBoard(props: Props): ReactElement {
  return (
    <Box sx={BOARD_STYLE}>
      {STAGES.map(stage => (
        <StageColumn key={stage.queueName} stage={stage} {...props} />
      ))}
    </Box>
  );
}

export function DispatchBoardSkeleton(): ReactElement {
  return (
    <Box role="progressbar" aria-label="Loading" sx={BOARD_STYLE}>
      {STAGES.map(stage => (
        <Stack key={stage.queueName} spacing={1} sx={COLUMN_STYLE}>
          <Skeleton variant="rounded" width={150} height={16} sx={{ m: 1.5 }} />
          <CardSkeleton height={320} />
          <CardSkeleton height={320} />
        </Stack>
      ))}
    </Box>
  );
}
