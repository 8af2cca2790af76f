import { Card, Tab, Tabs } from '@mui/material';
import type { AdminImport, ImportAction } from '@pasyal/core/contracts/admin/imports';
import { formatInteger } from '@pasyal/core/rules/text';
import { CheckCheck } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Section } from '../components/Section';
import { ChangeTable } from './ChangeTable';

export function ImportPreview({ adminImport }: { adminImport: AdminImport }): ReactElement {
  const { id, createCount, updateCount } = adminImport;
  const [action, setAction] = useState<ImportAction>(updateCount > 0 ? 'update' : 'create');
  if (createCount + updateCount === 0) {
    return (
      <Card>
        <EmptyState
          Icon={CheckCheck}
          tone="success"
          title="Nothing to change"
          text="Every row already matches what is in Pasyal."
        />
      </Card>
    );
  }
  return (
    <Section
      title="What will change"
      description="Nothing is saved until you import. Then every row is saved, or none."
      disablePadding
    >
      <Tabs
        value={action}
        onChange={(_event, value: ImportAction) => setAction(value)}
        sx={{ mt: -1, px: 0.5, borderBottom: 1, borderColor: 'divider' }}
      >
        {updateCount > 0 && (
          <Tab value="update" label={`Changed (${formatInteger(updateCount)})`} />
        )}
        {createCount > 0 && <Tab value="create" label={`New (${formatInteger(createCount)})`} />}
      </Tabs>
      <ChangeTable
        key={action}
        importId={id}
        action={action}
        totalCount={action === 'create' ? createCount : updateCount}
      />
    </Section>
  );
}
