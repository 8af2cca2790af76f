import { Box, Button, Stack } from '@mui/material';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { ListBase, useListContext, type SortPayload } from 'react-admin';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Pagination } from './Pagination';
import { RecordTable, type Column } from './RecordTable';

interface ContentProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: Column<Row>[];
  getRowPath?: (row: Row) => string;
  /** Shown when there are no records and no filter is set. */
  empty: EmptyStateProps;
}

export interface ListViewProps<Row> extends ContentProps<Row> {
  sort: SortPayload;
  /** The controls above the table, from `./filters`. */
  filters?: ReactNode;
  /** Lists a resource other than the route's. Such a list keeps its state out of the URL. */
  resource?: string;
  /** Request fields that the operator cannot change, such as the parent record's ID. */
  permanentFilter?: object;
  perPage?: number;
}

function ListContent<Row extends { id: string }>({
  empty,
  ...tableProps
}: ContentProps<Row>): ReactElement {
  const list = useListContext<Row>();
  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (!list.data) return <LoadingState />;
  if (list.data.length > 0)
    return (
      <Box aria-busy={list.isFetching}>
        <RecordTable {...tableProps} rows={list.data} sort={list.sort} onSort={list.setSort} />
        <Pagination
          page={list.page}
          perPage={list.perPage}
          rowCount={list.data.length}
          hasNextPage={list.hasNextPage === true}
          setPage={list.setPage}
        />
      </Box>
    );
  if (Object.keys(list.filterValues as object).length === 0) return <EmptyState {...empty} />;
  return (
    <EmptyState
      Icon={SearchX}
      tone="neutral"
      title="No matches"
      text="Check the spelling, or try fewer filters."
    >
      <Button variant="outlined" onClick={() => list.setFilters({})}>
        Clear filters
      </Button>
    </EmptyState>
  );
}

/** A server-paged table with its filters and its loading, empty and error states. Put it in a card. */
export function ListView<Row extends { id: string }>({
  sort,
  filters,
  resource,
  permanentFilter,
  perPage = 25,
  ...contentProps
}: ListViewProps<Row>): ReactElement {
  const isEmbedded = resource !== undefined;
  return (
    <ListBase
      resource={resource}
      sort={sort}
      filter={permanentFilter}
      perPage={perPage}
      disableSyncWithLocation={isEmbedded}
      storeKey={isEmbedded ? false : undefined}
      // ListContent shows the error, in place of react-admin's notification.
      queryOptions={{ onError: undefined }}
    >
      {filters && (
        <Stack direction="row" spacing={1.25} sx={{ flexWrap: 'wrap', px: 2.5, pt: 2.5, pb: 1 }}>
          {filters}
        </Stack>
      )}
      <ListContent {...contentProps} />
    </ListBase>
  );
}
