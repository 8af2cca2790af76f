import { Box, Link, Skeleton, Stack, Typography } from '@mui/material';
import { auditEndpoints, type AuditEntry } from '@pasyal/core/contracts/admin/audit';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useEndpointQuery } from '../api/endpointHooks';
import { ErrorNotice } from '../components/ErrorNotice';
import { Section } from '../components/Section';
import { formatDateTime } from '../formatDates';
import { getListPath } from '../lists/getListPath';
import { tones } from '../theme';
import { getActionBadge, summarizeChanges } from './auditText';

const ENTRY_COUNT = 5;

function HistoryEntry({ entry }: { entry: AuditEntry }): ReactElement {
  const { label, tone } = getActionBadge(entry.action);
  return (
    <Box sx={{ pl: 1.5, borderLeft: `3px solid ${tones[tone].backgroundColor}` }}>
      <Typography variant="body2">
        <strong>{label}</strong> by {entry.actorName}
      </Typography>
      <Typography variant="caption" component="p" noWrap>
        {summarizeChanges(entry)}
      </Typography>
      <Typography variant="caption" component="p" color="textSecondary">
        {formatDateTime(entry.createdAt)}
      </Typography>
    </Box>
  );
}

/** The latest audit entries of one record. */
export function RecordHistory({ recordId }: { recordId: string }): ReactElement {
  const { data, error, isPending } = useEndpointQuery(auditEndpoints.list, {
    recordId,
    order: 'DESC',
    perPage: ENTRY_COUNT,
  });
  const entries = data?.items ?? [];
  const listLink = (
    <Link component={RouterLink} to={getListPath('audit-entries', { recordId })} variant="body2">
      Audit log
    </Link>
  );
  return (
    <Section title="History" action={entries.length > 0 && listLink}>
      <Stack spacing={1.5} aria-busy={isPending}>
        {isPending && <Skeleton variant="rounded" height={20} />}
        <ErrorNotice error={error} />
        {data?.items.length === 0 && (
          <Typography variant="body2" color="textSecondary">
            No admin has changed this yet.
          </Typography>
        )}
        {entries.map(entry => (
          <HistoryEntry key={entry.id} entry={entry} />
        ))}
      </Stack>
    </Section>
  );
}
