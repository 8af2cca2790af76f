import { Box, Stack } from '@mui/material';
import {
  IMPORT_PAGE_SIZE,
  importEndpoints,
  type ImportAction,
  type ImportChange,
} from '@pasyal/core/contracts/admin/imports';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useEndpointQuery } from '../api/endpointHooks';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { RecordName } from '../components/RecordName';
import { Pagination } from '../lists/Pagination';
import { RecordTable, type Column } from '../lists/RecordTable';
import { colors } from '../theme';

function FieldChange({ column, from, to }: ImportChange['fields'][number]): ReactElement {
  return (
    <Box
      sx={{
        px: 1.25,
        py: 0.5,
        borderRadius: '10px',
        bgcolor: colors.muted,
        color: colors.textSecondary,
        fontSize: 13,
        overflowWrap: 'anywhere',
      }}
    >
      {column}: {from !== null && <>{from === '' ? 'None' : <del>{from}</del>} → </>}
      <Box component="strong" sx={{ color: colors.text }}>
        {to || 'None'}
      </Box>
    </Box>
  );
}

const COLUMNS: Column<ImportChange>[] = [
  { label: 'Row', render: ({ rowNumber }) => rowNumber },
  {
    label: 'Record',
    render: ({ label, detail }) => <RecordName name={<strong>{label}</strong>} detail={detail} />,
  },
  {
    label: 'Changes',
    render: ({ fields }) => (
      <Stack direction="row" spacing={0.75} sx={{ flexWrap: 'wrap', minWidth: 240 }}>
        {fields.map(field => (
          <FieldChange key={field.column} {...field} />
        ))}
      </Stack>
    ),
  },
];

interface Props {
  importId: string;
  action: ImportAction;
  totalCount: number;
}

export function ChangeTable({ importId, action, totalCount }: Props): ReactElement {
  const [page, setPage] = useState(1);
  const query = useEndpointQuery(
    importEndpoints.listChanges,
    { id: importId, action, page },
    { placeholderData: keepPreviousData },
  );
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;

  const rows = query.data.items.map(change => ({ ...change, id: String(change.rowNumber) }));
  return (
    <>
      <RecordTable label="Changes" rows={rows} columns={COLUMNS} />
      <Pagination
        page={page}
        perPage={IMPORT_PAGE_SIZE}
        rowCount={rows.length}
        hasNextPage={page * IMPORT_PAGE_SIZE < totalCount}
        setPage={setPage}
      />
    </>
  );
}
