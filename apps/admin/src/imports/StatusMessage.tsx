import { Button } from '@mui/material';
import { IMPORT_KIND_LABELS, type AdminImport } from '@pasyal/core/contracts/admin/imports';
import { CircleAlert, CircleCheck, FileSearch, History, Import } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { EmptyState } from '../components/EmptyState';
import { IMPORT_KINDS } from './importKinds';
import { ProgressBar } from './ProgressBar';

interface Props {
  adminImport: AdminImport;
  recheckButton: ReactNode;
}

/** Describes an import whose status has no table to show. */
export function StatusMessage({
  adminImport: { kind, status, progressPct },
  recheckButton,
}: Props): ReactElement {
  switch (status) {
    case 'checking':
      return (
        <EmptyState
          Icon={FileSearch}
          title="Checking every row"
          text="Nothing is saved yet. You will see what would change first."
        >
          <ProgressBar label="Checking" />
        </EmptyState>
      );
    case 'applying':
    case 'finishing':
      return (
        <EmptyState
          Icon={Import}
          title="Saving your changes"
          text="You can leave this page. Shoppers can keep ordering."
        >
          <ProgressBar label="Importing" valuePct={progressPct} />
        </EmptyState>
      );
    case 'completed':
      return (
        <EmptyState
          Icon={CircleCheck}
          tone="success"
          title="Import complete"
          text="Every change is saved. The import is in the audit log."
        >
          <Button variant="contained" component={RouterLink} to={`/${IMPORT_KINDS[kind].resource}`}>
            View {IMPORT_KIND_LABELS[kind].toLowerCase()}
          </Button>
        </EmptyState>
      );
    case 'outdated':
      return (
        <EmptyState
          Icon={History}
          tone="warning"
          title="Records changed after this preview"
          text="Nothing was imported, so nobody’s work was overwritten. Check again for a new preview."
        >
          {recheckButton}
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          Icon={CircleAlert}
          tone="error"
          title="We couldn’t finish this import"
          text="Something went wrong on our side, and nothing was imported. Check again, or split the file if it keeps happening."
        >
          {recheckButton}
        </EmptyState>
      );
  }
}
