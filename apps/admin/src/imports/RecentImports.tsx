import { List, ListItem, ListItemButton, Typography } from '@mui/material';
import {
  IMPORT_PAGE_SIZE,
  IMPORT_RETENTION_DAYS,
  importEndpoints,
  isImportRunning,
  type ListedImport,
} from '@pasyal/core/contracts/admin/imports';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useEndpointQuery } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { QueryView } from '../components/QueryView';
import { RecordName, Thumbnail } from '../components/RecordName';
import { Section } from '../components/Section';
import { formatDateTime } from '../formatDates';
import { Pagination } from '../lists/Pagination';
import { IMPORT_BADGES } from './importBadges';
import { IMPORT_KINDS } from './importKinds';

const POLL_INTERVAL_MS = 2_000;

function ImportItem({ item }: { item: ListedImport }): ReactElement {
  return (
    <ListItem disablePadding sx={{ borderTop: 1, borderColor: 'divider' }}>
      <ListItemButton
        component={RouterLink}
        to={`/imports/${item.id}`}
        sx={{
          display: 'grid',
          gridTemplateColumns: 'minmax(0, 1fr) auto',
          gap: 1,
          px: 2.5,
          py: 1.25,
        }}
      >
        <RecordName
          image={<Thumbnail Icon={IMPORT_KINDS[item.kind].Icon} />}
          name={<strong>{item.name}</strong>}
          detail={formatDateTime(item.createdAt)}
        />
        <Badge {...IMPORT_BADGES[item.status]} />
      </ListItemButton>
    </ListItem>
  );
}

export function RecentImports(): ReactElement {
  const [page, setPage] = useState(1);
  const query = useEndpointQuery(
    importEndpoints.list,
    { page, perPage: IMPORT_PAGE_SIZE, order: 'DESC' },
    {
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) =>
        state.data?.items.some(isImportRunning) ? POLL_INTERVAL_MS : false,
    },
  );
  return (
    <QueryView query={query}>
      {({ items, hasNextPage }) => (
        <Section
          title="Recent imports"
          description={`From the last ${IMPORT_RETENTION_DAYS} days`}
          disablePadding={items.length > 0}
        >
          {items.length === 0 ? (
            <Typography color="textSecondary">
              None yet. Each file that you upload appears here.
            </Typography>
          ) : (
            <List disablePadding>
              {items.map(item => (
                <ImportItem key={item.id} item={item} />
              ))}
            </List>
          )}
          {(hasNextPage || page > 1) && (
            <Pagination
              page={page}
              perPage={IMPORT_PAGE_SIZE}
              rowCount={items.length}
              hasNextPage={hasNextPage}
              setPage={setPage}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}
