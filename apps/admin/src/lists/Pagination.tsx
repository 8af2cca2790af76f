import { Button, Stack, Typography } from '@mui/material';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';

interface Props {
  page: number;
  perPage: number;
  /** The number of rows on this page. */
  rowCount: number;
  hasNextPage: boolean;
  setPage: (page: number) => void;
}

export function Pagination({ page, perPage, rowCount, hasNextPage, setPage }: Props): ReactElement {
  const hasPreviousPage = page > 1;
  const offset = (page - 1) * perPage;
  const hasOtherPages = hasNextPage || hasPreviousPage;
  return (
    <Stack
      direction="row"
      spacing={1}
      sx={{ alignItems: 'center', px: 2.5, py: 1.5, borderTop: 1, borderColor: 'divider' }}
    >
      <Typography role="status" variant="body2" color="textSecondary" sx={{ flex: 1 }}>
        {hasOtherPages
          ? `Results ${formatInteger(offset + 1)} to ${formatInteger(offset + rowCount)}`
          : formatCount(rowCount, 'result')}
      </Typography>
      {hasOtherPages && (
        <>
          <Button
            size="small"
            variant="outlined"
            startIcon={<ChevronLeft />}
            disabled={!hasPreviousPage}
            onClick={() => setPage(page - 1)}
          >
            Previous
          </Button>
          <Button
            size="small"
            variant="outlined"
            endIcon={<ChevronRight />}
            disabled={!hasNextPage}
            onClick={() => setPage(page + 1)}
          >
            Next
          </Button>
        </>
      )}
    </Stack>
  );
}
