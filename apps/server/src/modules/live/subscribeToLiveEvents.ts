import type { PoolClient } from 'pg';
import type { AppContext } from '../../context';
import { LIVE_EVENT_CHANNEL, type LiveMessage } from './publishLiveEvent';

const RECONNECT_DELAY_MS = 1_000;

interface LiveEventHandlers {
  onMessage: (message: LiveMessage) => void;
  /** Called after the connection was lost and restored. Messages in between are lost. */
  onReconnect: () => void;
}

/** Listens on one pooled connection, and returns the function that stops listening. */
export async function subscribeToLiveEvents(
  { db, logger }: AppContext,
  handlers: LiveEventHandlers,
): Promise<() => void> {
  let client: PoolClient | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    client?.release(true);
    client = undefined;
  }

  function scheduleReconnect(error: unknown): void {
    closeConnection();
    if (isStopped) return;
    logger.warn({ error }, 'live event listener disconnected');
    reconnectTimer = setTimeout(
      () => void startListening().then(handlers.onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  async function startListening(): Promise<void> {
    client = await db.$client.connect();
    if (isStopped) return closeConnection();
    client.once('error', scheduleReconnect);
    client.on('notification', ({ payload = '' }) =>
      handlers.onMessage(JSON.parse(payload) as LiveMessage),
    );
    await client.query(`listen ${LIVE_EVENT_CHANNEL}`);
  }

  await startListening();
  return () => {
    isStopped = true;
    closeConnection();
  };
}
