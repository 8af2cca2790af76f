import {
  Button,
  Chip,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Link,
  Stack,
  Typography,
} from '@mui/material';
import type { AuditEntry } from '@pasyal/core/contracts/admin/audit';
import { History, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useListContext, useResourceDefinitions } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { Badge } from '../components/Badge';
import { DateTimeCell } from '../components/DateTimeCell';
import { RecordName } from '../components/RecordName';
import { formatDateTime } from '../formatDates';
import { RecordFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import { RecordTable, type Column } from '../lists/RecordTable';
import { tones } from '../theme';
import {
  describeChanges,
  getActionBadge,
  RESOURCE_LABELS,
  summarizeChanges,
  type ChangeText,
} from './auditText';

const CHANGE_COLUMNS: Column<ChangeText>[] = [
  { label: 'Field', render: change => <strong>{change.label}</strong> },
  { label: 'Before', render: change => change.from ?? 'Not shown' },
  { label: 'After', render: change => change.to },
];

function ChangesCell({ entry }: { entry: AuditEntry }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const changes = describeChanges(entry);
  if (changes.length === 0) return null;
  return (
    <Stack
      direction="row"
      spacing={1}
      sx={{ alignItems: 'center', justifyContent: 'space-between' }}
    >
      <Typography variant="body2" color="textSecondary" noWrap sx={{ maxWidth: 280 }}>
        {summarizeChanges(entry)}
      </Typography>
      <Button size="small" onClick={() => setIsOpen(true)}>
        Details
      </Button>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} fullWidth>
        <DialogTitle>{entry.recordLabel}</DialogTitle>
        <DialogContent sx={{ px: 0.5 }}>
          <Typography color="textSecondary" sx={{ px: 2.5, mb: 1 }}>
            {getActionBadge(entry.action).label} by {entry.actorName} on{' '}
            {formatDateTime(entry.createdAt)}
          </Typography>
          <RecordTable label="Changes" rows={changes} columns={CHANGE_COLUMNS} />
        </DialogContent>
        <DialogActions>
          <Button variant="outlined" onClick={() => setIsOpen(false)}>
            Close
          </Button>
        </DialogActions>
      </Dialog>
    </Stack>
  );
}

function RecordCell({ entry }: { entry: AuditEntry }): ReactElement {
  const { resource, recordId, recordLabel, action } = entry;
  const definition = useResourceDefinitions()[resource];
  const hasPage =
    recordId &&
    (definition?.hasEdit || definition?.hasShow) &&
    action !== 'delete' &&
    action !== 'archive';
  const path = definition?.hasEdit ? `/${resource}/${recordId}` : `/${resource}/${recordId}/show`;
  const name = hasPage ? (
    <Link component={RouterLink} to={path}>
      {recordLabel}
    </Link>
  ) : (
    <strong>{recordLabel}</strong>
  );
  return <RecordName name={name} detail={RESOURCE_LABELS[resource]} />;
}

/** Shows the filter that a record's History card sets, so that the operator can remove it. */
function RecordIdFilter(): ReactElement | null {
  const list = useListContext();
  const { recordId, ...otherFilters } = list.filterValues as Record<string, string>;
  if (!recordId) return null;
  return (
    <Chip
      label="One record"
      deleteIcon={<X size={16} />}
      onDelete={() => list.setFilters(otherFilters)}
      sx={{ ...tones.info, height: 44 }}
    />
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    label: 'When',
    sortField: 'createdAt',
    render: entry => <DateTimeCell instant={entry.createdAt} />,
  },
  { label: 'Who', render: entry => entry.actorName },
  { label: 'Action', render: entry => <Badge {...getActionBadge(entry.action)} /> },
  { label: 'Record', render: entry => <RecordCell entry={entry} /> },
  { label: 'Changes', render: entry => <ChangesCell entry={entry} /> },
];

export function AuditList(): ReactElement {
  return (
    <ListPage
      title="Audit log"
      subtitle="Who changed what, in Manila time"
      columns={COLUMNS}
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by record name" />
          <RecordIdFilter />
          <SelectFilter
            source="resource"
            label="Record type"
            emptyLabel="All records"
            options={RESOURCE_LABELS}
          />
          <RecordFilter
            source="actorId"
            resource="staff"
            filter={{ role: 'admin' }}
            label="Admin"
            emptyLabel="All admins"
          />
        </>
      }
      empty={{
        Icon: History,
        title: 'No changes yet',
        text: 'Everything that an admin creates, edits or deletes is recorded here.',
      }}
    />
  );
}
