export const LIVE_EVENTS_PATH = '/live';
/** The WebSocket close code for a missing, expired or revoked token. Clients do not reconnect. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The server sends `heartbeat` this often, so that a client can detect a dead connection. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * A message from the server. The client opens a WebSocket at LIVE_EVENTS_PATH and sends its bearer
 * token as the first message. Events are not replayed, so a client refetches on `connected`.
 */
export type LiveEvent =
  | { type: 'connected' }
  | { type: 'heartbeat' }
  | { type: 'orderUpdated'; orderId: string }
  | { type: 'queueUpdated' }
  | { type: 'couponsUpdated' }
  | { type: 'parkingUpdated' }
  | { type: 'notificationCreated'; title: string; link: string };
