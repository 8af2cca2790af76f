import { Button, Card } from '@mui/material';
import { dispatchEndpoints, type Delivery } from '@pasyal/core/contracts/admin/dispatch';
import { Bike, SearchX } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { usePolledQuery } from '../api/endpointHooks';
import { EmptyState } from '../components/EmptyState';
import { MallPicker } from '../components/MallPicker';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { SearchField } from '../components/SearchField';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useSearchParam } from '../useSearchParam';
import { DispatchBoard, DispatchBoardSkeleton, hasDeliveries } from './DispatchBoard';
import { HandoverDialog } from './handover';

const POLL_INTERVAL_MS = 5_000;

function EmptyBoard({ q, onClear }: { q: string; onClear: () => void }): ReactElement {
  return (
    <Card>
      {q === '' ? (
        <EmptyState
          Icon={Bike}
          title="No deliveries right now"
          text="Keep this page open. Each paid or cash delivery appears here by itself."
        />
      ) : (
        <EmptyState
          Icon={SearchX}
          tone="neutral"
          title="No matches"
          text="No delivery in progress has this number. Pickups and finished deliveries are under Orders."
        >
          <Button variant="outlined" onClick={onClear}>
            Clear search
          </Button>
        </EmptyState>
      )}
    </Card>
  );
}

export function DispatchPage(): ReactElement {
  const [mallId, setMallId] = useSearchParam('mallId');
  const [q, setQ] = useState('');
  // The dialog outlives its card, which moves when another admin acts on the same delivery.
  const [handoverDelivery, setHandoverDelivery] = useState<Delivery | null>(null);
  const query = usePolledQuery(dispatchEndpoints.getQueues, { mallId, q }, POLL_INTERVAL_MS);

  return (
    <Page
      title="Dispatch"
      subtitle="Deliveries in progress. This page updates by itself."
      actions={
        <>
          <SearchField label="Order or mobile number" value={q} onChange={setQ} />
          <MallPicker mallId={mallId} onChange={setMallId} />
        </>
      }
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<DispatchBoardSkeleton />}>
        {queues =>
          hasDeliveries(queues) ? (
            <DispatchBoard queues={queues} onHandover={setHandoverDelivery} />
          ) : (
            <EmptyBoard q={q} onClear={() => setQ('')} />
          )
        }
      </QueryView>
      {handoverDelivery && (
        <HandoverDialog delivery={handoverDelivery} onClose={() => setHandoverDelivery(null)} />
      )}
    </Page>
  );
}
