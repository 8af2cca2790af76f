import { UNAUTHENTICATED_CLOSE_CODE } from '@pasyal/core/contracts/liveEvents';
import { createWebSocketPushChannel } from './webSocketPushChannel';

const ABNORMAL_CLOSE_CODE = 1006;

let sockets;
let unregister;

function closeLatestSocket(code = ABNORMAL_CLOSE_CODE) {
  sockets.at(-1).onclose({ code });
}

/** Fails the connection, and returns the time in ms until the next attempt. */
function measureReconnectDelay() {
  const closeTime = Date.now();
  closeLatestSocket();
  jest.runOnlyPendingTimers();
  return Date.now() - closeTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  unregister = createWebSocketPushChannel('https://api.example').register('token-1');
});

afterEach(() => jest.mocked(Math.random).mockRestore());

it('sends the token again after a reconnection', () => {
  measureReconnectDelay();

  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('token-1');
});

it('doubles the delay after each failure, up to a maximum', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1_000, 2_000, 4_000, 8_000, 10_000, 10_000]);
});

it('resets the delay after a message', () => {
  measureReconnectDelay();

  sockets.at(-1).onmessage({ data: '{"type":"connected"}' });

  expect(measureReconnectDelay()).toBe(500);
});

it('reconnects after 45 seconds without a message', () => {
  jest.advanceTimersByTime(45_500);

  expect(sockets).toHaveLength(2);
});

it('keeps a connection that receives heartbeats', () => {
  jest.advanceTimersByTime(30_000);
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(30_000);

  expect(sockets).toHaveLength(1);
});

it('does not reconnect after the server refuses the token', () => {
  closeLatestSocket(UNAUTHENTICATED_CLOSE_CODE);

  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it('cancels a pending reconnection when it is unregistered', () => {
  closeLatestSocket();

  unregister();

  jest.runOnlyPendingTimers();
  expect(sockets).toHaveLength(1);
});
