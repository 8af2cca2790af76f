import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@pasyal/core/contracts/liveEvents';
import type { PushChannel } from './Services';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 20_000;
/** A change from Wi-Fi to mobile data can end a connection without closing its socket. */
const IDLE_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

/** Exponential backoff with jitter, so that phones do not all reconnect at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createWebSocketPushChannel(apiUrl: string): PushChannel {
  const handlers = new Set<(event: LiveEvent) => void>();

  return {
    register(token) {
      let socket: WebSocket;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      let idleTimer: ReturnType<typeof setTimeout> | undefined;
      let failureCount = 0;

      function closeSocket(): void {
        clearTimeout(reconnectTimer);
        clearTimeout(idleTimer);
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      }

      function scheduleReconnect(): void {
        closeSocket();
        reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount++));
      }

      function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
      }

      function openSocket(): void {
        restartIdleTimer();
        socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_EVENTS_PATH);
        socket.onopen = () => socket.send(token);
        socket.onmessage = ({ data }) => {
          failureCount = 0;
          restartIdleTimer();
          const event = JSON.parse(data as string) as LiveEvent;
          handlers.forEach(handler => handler(event));
        };
        socket.onclose = ({ code }) =>
          code === UNAUTHENTICATED_CLOSE_CODE ? closeSocket() : scheduleReconnect();
      }

      openSocket();
      return closeSocket;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
