import { Box, Stack, Typography } from '@mui/material';
import type { AdminOrder } from '@pasyal/core/contracts/admin/orders';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { Section } from '../components/Section';
import { colors, tones } from '../theme';
import { buildTimeline, type TimelineEntry } from './buildTimeline';

function TimelineItem({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const { color, backgroundColor } = tones[entry.tone];
  return (
    <Stack component="li" direction="row" spacing={1.25}>
      <Stack sx={{ alignItems: 'center' }}>
        <Box
          sx={{
            width: 18,
            height: 18,
            border: `5px solid ${backgroundColor}`,
            borderRadius: '50%',
            bgcolor: color,
          }}
        />
        {!isLast && <Box sx={{ flex: 1, width: 2, bgcolor: colors.border }} />}
      </Stack>
      <Box sx={{ minWidth: 0, pb: isLast ? 0 : 2, overflowWrap: 'anywhere' }}>
        <Typography variant="body2" sx={{ fontWeight: 700 }}>
          {entry.title}
        </Typography>
        {entry.detail && <Typography variant="body2">{entry.detail}</Typography>}
        {entry.note && <Typography variant="body2">“{entry.note}”</Typography>}
        <Typography variant="caption" component="p" color="textSecondary">
          {formatInManila(entry.createdAt, 'MMM d, h:mm a')}
          {entry.actorName && ` · ${entry.actorName}`}
        </Typography>
      </Box>
    </Stack>
  );
}

export function TimelineSection({ order }: { order: AdminOrder }): ReactElement {
  const entries = buildTimeline(order);
  return (
    <Section title="Timeline">
      <Box component="ol" sx={{ m: 0, p: 0 }}>
        {entries.map((entry, index) => (
          <TimelineItem key={index} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </Box>
    </Section>
  );
}
