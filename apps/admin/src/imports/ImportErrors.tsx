import { Box, Typography } from '@mui/material';
import {
  IMPORT_PAGE_SIZE,
  importEndpoints,
  MAX_IMPORT_ERROR_COUNT,
  type AdminImport,
  type ImportError,
} from '@pasyal/core/contracts/admin/imports';
import { formatCount } from '@pasyal/core/rules/text';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../components/DownloadButton';
import { Section } from '../components/Section';
import { Pagination } from '../lists/Pagination';
import { RecordTable, type Column } from '../lists/RecordTable';
import { tones } from '../theme';
import { UploadArea } from './UploadArea';

function ValueCell({ column, value }: ImportError): ReactElement | null {
  if (column === null) return null;
  if (value === '')
    return (
      <Typography variant="inherit" color="textSecondary">
        Empty
      </Typography>
    );
  return (
    <Box
      sx={{
        ...tones.error,
        width: 'fit-content',
        maxWidth: 240,
        px: 1,
        py: 0.25,
        borderRadius: '8px',
        overflowWrap: 'break-word',
      }}
    >
      {value}
    </Box>
  );
}

const COLUMNS: Column<ImportError>[] = [
  { label: 'Row', render: ({ rowNumber }) => <strong>{rowNumber ?? 'File'}</strong> },
  {
    label: 'Column',
    render: ({ column }) => (
      <Typography variant="inherit" noWrap>
        {column}
      </Typography>
    ),
  },
  { label: 'In your file', render: error => <ValueCell {...error} /> },
  { label: 'What to do', render: ({ message }) => message },
];

export function ImportErrors({ adminImport }: { adminImport: AdminImport }): ReactElement {
  const { id, kind, errors } = adminImport;
  const [page, setPage] = useState(1);
  const rows = errors
    .slice((page - 1) * IMPORT_PAGE_SIZE, page * IMPORT_PAGE_SIZE)
    .map((error, index) => ({ ...error, id: String(index) }));
  const count = formatCount(errors.length, 'problem');
  return (
    <>
      <Section
        title={
          errors.length === MAX_IMPORT_ERROR_COUNT ? `At least ${count} to fix` : `${count} to fix`
        }
        description="Nothing was imported. Row numbers match your spreadsheet."
        disablePadding
        action={
          <DownloadButton
            endpoint={importEndpoints.downloadErrors}
            request={{ id }}
            fileName="import-problems.csv"
          >
            Download list
          </DownloadButton>
        }
      >
        <RecordTable label="Problems" rows={rows} columns={COLUMNS} />
        {errors.length > IMPORT_PAGE_SIZE && (
          <Pagination
            page={page}
            perPage={IMPORT_PAGE_SIZE}
            rowCount={rows.length}
            hasNextPage={page * IMPORT_PAGE_SIZE < errors.length}
            setPage={setPage}
          />
        )}
      </Section>
      <Section title="Upload again">
        <UploadArea kind={kind} title="Drop the corrected file here" />
      </Section>
    </>
  );
}
