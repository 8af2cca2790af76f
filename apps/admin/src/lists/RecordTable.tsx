import {
  Link,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  TableSortLabel,
} from '@mui/material';
import { ArrowDown } from 'lucide-react';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import type { SortPayload } from 'react-admin';
import { Link as RouterLink, useNavigate } from 'react-router-dom';

export interface Column<Row> {
  label: string;
  render: (row: Row) => ReactNode;
  /** A value of the list endpoint's `sort`. It makes the column sortable. */
  sortField?: string;
  align?: 'right';
}

interface SortProps {
  sort?: SortPayload;
  onSort?: (sort: SortPayload) => void;
}

interface Props<Row> extends SortProps {
  /** The table's accessible name. */
  label: string;
  rows: Row[];
  columns: Column<Row>[];
  /** Makes each row open that path. The first cell becomes the link that the keyboard reaches. */
  getRowPath?: (row: Row) => string;
}

function HeaderCell<Row>({
  column,
  sort,
  onSort,
}: SortProps & { column: Column<Row> }): ReactElement {
  const { label, sortField, align } = column;
  if (!sortField || !onSort) return <TableCell align={align}>{label}</TableCell>;

  const isActive = sort?.field === sortField;
  const direction = isActive && sort.order === 'DESC' ? 'desc' : 'asc';
  const nextOrder = isActive && direction === 'asc' ? 'DESC' : 'ASC';
  return (
    <TableCell align={align} sortDirection={isActive && direction}>
      <TableSortLabel
        active={isActive}
        direction={direction}
        IconComponent={ArrowDown}
        onClick={() => onSort({ field: sortField, order: nextOrder })}
        sx={{ '& svg': { width: 14, height: 14 } }}
      >
        {label}
      </TableSortLabel>
    </TableCell>
  );
}

export function RecordTable<Row extends { id: string }>({
  label,
  rows,
  columns,
  getRowPath,
  sort,
  onSort,
}: Props<Row>): ReactElement {
  const navigate = useNavigate();

  function openRow(event: MouseEvent, row: Row): void {
    const target = event.target as Element;
    // React also bubbles the clicks in a cell's dialog, which is outside the row in the DOM.
    const isOnRow = event.currentTarget.contains(target) && !target.closest('a, button');
    if (getRowPath && isOnRow) void navigate(getRowPath(row));
  }

  return (
    <TableContainer tabIndex={0} role="group" aria-label={`${label} table`}>
      <Table aria-label={label} sx={{ '& tbody tr:last-of-type td': { borderBottom: 0 } }}>
        <TableHead>
          <TableRow>
            {columns.map(column => (
              <HeaderCell key={column.label} column={column} sort={sort} onSort={onSort} />
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map(row => (
            <TableRow
              key={row.id}
              hover={Boolean(getRowPath)}
              onClick={event => openRow(event, row)}
              sx={{ height: 48, cursor: getRowPath && 'pointer' }}
            >
              {columns.map((column, index) => (
                <TableCell key={column.label} align={column.align}>
                  {index === 0 && getRowPath ? (
                    <Link
                      component={RouterLink}
                      to={getRowPath(row)}
                      underline="none"
                      sx={{ display: 'block' }}
                    >
                      {column.render(row)}
                    </Link>
                  ) : (
                    column.render(row)
                  )}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
