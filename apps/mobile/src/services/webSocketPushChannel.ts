import {
  LIVE_EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@pasyal/core/contracts/liveEvents';
import type { PushChannel } from './Services';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 20_000;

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
      let failureCount = 0;

      function openSocket(): void {
        socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_EVENTS_PATH);
        socket.onopen = () => socket.send(token);
        socket.onmessage = ({ data }) => {
          failureCount = 0;
          const event = JSON.parse(data as string) as LiveEvent;
          handlers.forEach(handler => handler(event));
        };
        socket.onclose = ({ code }) => {
          if (code === UNAUTHENTICATED_CLOSE_CODE) return;
          reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount++));
        };
      }

      openSocket();
      return () => {
        if (reconnectTimer) clearTimeout(reconnectTimer);
        socket.onclose = null;
        socket.close();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
