import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@pasyal/core/contracts/liveEvents';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { AppContext } from '../context';
import { findUserByToken, type AuthenticatedUser } from '../modules/auth/authTokens';
import type { Audience, LiveMessage } from '../modules/live/publishLiveEvent';
import { subscribeToLiveEvents } from '../modules/live/subscribeToLiveEvents';

const MAX_MESSAGE_BYTES = 256;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

interface Subscriber {
  socket: WebSocket;
  token: string;
}

function getAudiences(user: AuthenticatedUser): Audience[] {
  return user.storeId ? [`user:${user.id}`, `store:${user.storeId}`] : [`user:${user.id}`];
}

function sendEvent(socket: WebSocket, event: LiveEvent): void {
  socket.send(JSON.stringify(event));
}

/** Serves the WebSocket at LIVE_EVENTS_PATH and forwards each published event to its audiences. */
export async function startLiveEventServer(
  context: AppContext,
  httpServer: Server,
): Promise<{ stop: () => void }> {
  const subscribersByAudience = new Map<Audience, Set<Subscriber>>();

  /** Returns the token's user, or closes the socket and returns undefined. */
  async function authenticateSubscriber({
    socket,
    token,
  }: Subscriber): Promise<AuthenticatedUser | undefined> {
    try {
      const user = await findUserByToken(context, token);
      if (!user) socket.close(UNAUTHENTICATED_CLOSE_CODE);
      return user;
    } catch (error) {
      context.logger.error({ error }, 'WebSocket authentication failed');
      socket.terminate();
      return undefined;
    }
  }

  async function addSubscriber(subscriber: Subscriber): Promise<void> {
    const { socket } = subscriber;
    const user = await authenticateSubscriber(subscriber);
    if (!user || socket.readyState !== socket.OPEN) return;
    for (const audience of getAudiences(user)) {
      const subscribers = subscribersByAudience.get(audience) ?? new Set();
      subscribersByAudience.set(audience, subscribers.add(subscriber));
      socket.once('close', () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) subscribersByAudience.delete(audience);
      });
    }
    sendEvent(socket, { type: 'connected' });
  }

  function forwardMessage({ audiences, event }: LiveMessage): void {
    for (const subscriber of audiences.flatMap(audience => [
      ...(subscribersByAudience.get(audience) ?? []),
    ])) {
      if (event.type === 'tokensRevoked') void authenticateSubscriber(subscriber);
      else sendEvent(subscriber.socket, event);
    }
  }

  const server = new WebSocketServer({
    server: httpServer,
    path: LIVE_EVENTS_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  server.on('connection', socket => {
    const authenticationTimer = setTimeout(
      () => socket.terminate(),
      AUTHENTICATION_TIMEOUT_MS,
    ).unref();
    socket.on('error', error => context.logger.debug({ error }, 'WebSocket protocol error'));
    socket.once('message', (data: Buffer) => {
      clearTimeout(authenticationTimer);
      void addSubscriber({ socket, token: data.toString() });
    });
  });

  // Clients reconnect and refetch, which recovers the events that this process missed.
  const disconnectClients = (): void => server.clients.forEach(socket => socket.terminate());
  const unsubscribe = await subscribeToLiveEvents(context, {
    onMessage: forwardMessage,
    onReconnect: disconnectClients,
  });
  // A ping frame would also keep proxies from closing idle sockets, but clients cannot observe it.
  const heartbeatTimer = setInterval(
    () => server.clients.forEach(socket => sendEvent(socket, { type: 'heartbeat' })),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    stop() {
      clearInterval(heartbeatTimer);
      unsubscribe();
      server.close();
      disconnectClients();
    },
  };
}
