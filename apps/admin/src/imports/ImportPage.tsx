import { Stack } from '@mui/material';
import { IMPORT_KIND_LABELS, importKindSchema } from '@pasyal/core/contracts/admin/imports';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { ColumnGuide } from './ColumnGuide';
import { ExportSection } from './ExportSection';
import { IMPORT_KINDS } from './importKinds';
import { KindPicker } from './KindPicker';
import { RecentImports } from './RecentImports';
import { UploadArea } from './UploadArea';

export function ImportPage(): ReactElement {
  const [searchParams, setSearchParams] = useSearchParams();
  const kind = importKindSchema.catch('products').parse(searchParams.get('kind'));
  return (
    <Page
      title="Import and export"
      subtitle="Add or change many records at once. You see a preview before anything is saved"
    >
      <KindPicker
        value={kind}
        onChange={value => setSearchParams({ kind: value }, { replace: true })}
      />
      <Stack direction="row" spacing={2} sx={{ alignItems: 'start', flexWrap: 'wrap' }}>
        <Stack spacing={2} sx={{ flex: '3 1 480px', minWidth: 0 }}>
          <Section
            title={`Import ${IMPORT_KIND_LABELS[kind].toLowerCase()}`}
            description={IMPORT_KINDS[kind].matchingRule}
          >
            <UploadArea key={kind} kind={kind} title="Drop your file here" />
          </Section>
          <ColumnGuide kind={kind} />
        </Stack>
        <Stack spacing={2} sx={{ flex: '1 1 340px', minWidth: 0 }}>
          <ExportSection key={kind} kind={kind} />
          <RecentImports />
        </Stack>
      </Stack>
    </Page>
  );
}
