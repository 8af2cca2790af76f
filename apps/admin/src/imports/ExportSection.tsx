import { Stack } from '@mui/material';
import {
  IMPORT_KIND_LABELS,
  importEndpoints,
  type ImportKind,
} from '@pasyal/core/contracts/admin/imports';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../components/DownloadButton';
import { RecordPicker } from '../components/RecordPicker';
import { Section } from '../components/Section';
import { IMPORT_KINDS } from './importKinds';

export function ExportSection({ kind }: { kind: ImportKind }): ReactElement {
  const [{ mallId, storeId }, setFilter] = useState<{ mallId?: string; storeId?: string }>({});
  const { resource, exportText } = IMPORT_KINDS[kind];
  return (
    <Section title={`Export ${IMPORT_KIND_LABELS[kind].toLowerCase()}`} description={exportText}>
      <Stack spacing={1.5}>
        {kind !== 'loyaltyCards' && (
          <RecordPicker
            resource="malls"
            label="Mall"
            placeholder="All malls"
            value={mallId ?? null}
            onChange={id => setFilter({ mallId: id ?? undefined })}
          />
        )}
        {kind === 'products' && (
          <RecordPicker
            resource="stores"
            filter={{ mallId }}
            label="Store"
            placeholder="All stores"
            value={storeId ?? null}
            onChange={id => setFilter({ mallId, storeId: id ?? undefined })}
          />
        )}
        <DownloadButton
          endpoint={importEndpoints.downloadExport}
          request={{ kind, mallId, storeId }}
          fileName={`${resource}-${getLocalDate(new Date())}.csv`}
        >
          Export CSV
        </DownloadButton>
      </Stack>
    </Section>
  );
}
