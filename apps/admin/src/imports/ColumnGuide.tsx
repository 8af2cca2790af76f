import { IMPORT_COLUMNS, type ImportColumn } from '@pasyal/core/contracts/admin/importColumns';
import { importEndpoints, type ImportKind } from '@pasyal/core/contracts/admin/imports';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../components/Badge';
import { DownloadButton } from '../components/DownloadButton';
import { Section } from '../components/Section';
import { RecordTable, type Column } from '../lists/RecordTable';
import { IMPORT_KINDS } from './importKinds';

const REQUIREMENT_BADGES = {
  always: { label: 'Always', tone: 'warning' },
  forNewRecords: { label: 'When adding', tone: 'info' },
  optional: { label: 'Optional', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

const COLUMNS: Column<ImportColumn>[] = [
  { label: 'Column', render: ({ label }) => <strong>{label}</strong> },
  {
    label: 'Needed',
    render: ({ requirement }) => <Badge {...REQUIREMENT_BADGES[requirement ?? 'optional']} />,
  },
  { label: 'Example', render: ({ example }) => example },
];

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactElement {
  const rows = Object.entries<ImportColumn>(IMPORT_COLUMNS[kind])
    .map(([id, column]) => ({ id, ...column }))
    .filter(column => column.example);
  return (
    <Section
      title="Columns"
      description="In any order. Leave out a column to keep its values."
      disablePadding
      action={
        <DownloadButton
          endpoint={importEndpoints.downloadTemplate}
          request={{ kind }}
          fileName={`${IMPORT_KINDS[kind].resource}-template.csv`}
        >
          Download template
        </DownloadButton>
      }
    >
      <RecordTable label="Columns" rows={rows} columns={COLUMNS} />
    </Section>
  );
}
