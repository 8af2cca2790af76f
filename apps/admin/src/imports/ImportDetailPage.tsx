import { Alert, Button, Card, Stack } from '@mui/material';
import {
  IMPORT_KIND_LABELS,
  importEndpoints,
  isImportRunning,
  type AdminImport,
} from '@pasyal/core/contracts/admin/imports';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router-dom';
import { useEndpointMutation, useEndpointQuery } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { ErrorNotice } from '../components/ErrorNotice';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { StatCard } from '../components/StatCard';
import { formatDateTime } from '../formatDates';
import { IMPORT_BADGES } from './importBadges';
import { ImportErrors } from './ImportErrors';
import { ImportPreview } from './ImportPreview';
import { StatusMessage } from './StatusMessage';

const POLL_INTERVAL_MS = 700;

function RowCounts({ createCount, updateCount, unchangedCount }: AdminImport): ReactElement {
  return (
    <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap' }}>
      <StatCard label="Rows" value={formatInteger(createCount + updateCount + unchangedCount)} />
      <StatCard label="Changed" value={formatInteger(updateCount)} />
      <StatCard label="New" value={formatInteger(createCount)} />
      <StatCard label="Unchanged" value={formatInteger(unchangedCount)} />
    </Stack>
  );
}

function LoadedImport({
  adminImport,
  pollingError,
}: {
  adminImport: AdminImport;
  pollingError: unknown;
}): ReactElement {
  const { id, kind, name, status, notices, createdAt } = adminImport;
  const navigate = useNavigate();
  const confirmation = useEndpointMutation(importEndpoints.confirm);
  const recheck = useEndpointMutation(importEndpoints.recheck);
  const discard = useEndpointMutation(importEndpoints.discard);
  const backPath = `/imports?kind=${kind}`;
  const changeCount = adminImport.createCount + adminImport.updateCount;
  const isIdle = !isImportRunning(adminImport) && status !== 'completed';

  const recheckButton = (
    <Button
      variant={status === 'invalid' ? 'outlined' : 'contained'}
      loading={recheck.isPending}
      onClick={() => recheck.mutate({ id }, { onSuccess: confirmation.reset })}
    >
      Check again
    </Button>
  );
  const actions = isIdle && (
    <>
      <Button
        variant="outlined"
        loading={discard.isPending}
        onClick={() => discard.mutate({ id }, { onSuccess: () => void navigate(backPath) })}
      >
        Discard
      </Button>
      {status === 'invalid' && recheckButton}
      {status === 'ready' && changeCount > 0 && (
        <Button
          variant="contained"
          loading={confirmation.isPending || confirmation.isSuccess}
          onClick={() => confirmation.mutate({ id })}
        >
          Import {formatCount(changeCount, 'row')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={name}
      subtitle={`${IMPORT_KIND_LABELS[kind]} · ${formatDateTime(createdAt)}`}
      badge={<Badge {...IMPORT_BADGES[status]} />}
      backPath={backPath}
      actions={actions}
    >
      <ErrorNotice error={confirmation.error ?? recheck.error ?? discard.error ?? pollingError} />
      {(status === 'ready' || status === 'completed') && <RowCounts {...adminImport} />}
      {status === 'ready' || status === 'invalid' ? (
        notices.map(notice => (
          <Alert key={notice} severity="warning">
            {notice}
          </Alert>
        ))
      ) : (
        <Card aria-live="polite">
          <StatusMessage adminImport={adminImport} recheckButton={recheckButton} />
        </Card>
      )}
      {status === 'ready' && <ImportPreview adminImport={adminImport} />}
      {status === 'invalid' && <ImportErrors adminImport={adminImport} />}
    </Page>
  );
}

export function ImportDetailPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useEndpointQuery(
    importEndpoints.get,
    { id },
    {
      refetchInterval: ({ state }) =>
        state.data && isImportRunning(state.data) ? POLL_INTERVAL_MS : false,
    },
  );
  if (query.data)
    return <LoadedImport key={id} adminImport={query.data} pollingError={query.error} />;
  return (
    <Page title="Import" backPath="/imports">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
