import fc from 'fast-check';

import {
  createSocket,
  getReconnectDelay,
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  RESPONSE_TIMEOUT_MS,
} from '../../src/services/socket';
import { createFakeSocketServer } from '../support/fakeSocketServer';

let server;
let socket;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeSocketServer();
  socket = createSocket({
    url: 'wss://api.porchlight.example/ws',
    getToken: () => 'token',
    createWebSocket: server.createWebSocket,
  });
  socket.connect();
});

test('authenticates with its first frame', () => {
  server.acceptConnection();

  expect(server.getReceivedFrames('auth')).toEqual([
    { type: 'auth', token: 'token' },
  ]);
});

test('refuses to send before the server is ready', () => {
  expect(socket.sendFrame({ type: 'message.send' })).toBe(false);
});

test('delivers a frame to the subscribers of its type', () => {
  const listener = jest.fn();
  socket.subscribe('resync', listener);
  server.acceptConnection();

  server.sendFrame({ type: 'resync' });

  expect(listener.mock.calls).toEqual([[{ type: 'resync' }]]);
});

test("answers the server's ping", () => {
  server.acceptConnection();

  server.sendFrame({ type: 'ping' });

  expect(server.getReceivedFrames('pong')).toHaveLength(1);
});

test('closes a connection that does not answer the heartbeat', () => {
  server.acceptConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(server.getConnection().isClosed).toBe(true);
});

test('keeps a connection that answers the heartbeat', () => {
  server.acceptConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  server.sendFrame({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(socket.isReady()).toBe(true);
});

test.each([
  [1006, 2],
  [4401, 1],
  [4403, 1],
])('close code %i leads to %i connections', (code, connectionCount) => {
  server.closeConnection(code);

  jest.advanceTimersByTime(MIN_RECONNECT_DELAY_MS);

  expect(server.getConnectionCount()).toBe(connectionCount);
});

test('does not reconnect after disconnect', () => {
  socket.disconnect();

  socket.reconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(server.getConnectionCount()).toBe(1);
});

test('the reconnect delay doubles up to its maximum', () => {
  fc.assert(
    fc.property(fc.nat(2000), failureCount => {
      const step = Math.min(1000 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
      const delay = getReconnectDelay(failureCount);
      expect(delay).toBeGreaterThanOrEqual(step / 2);
      expect(delay).toBeLessThanOrEqual(step);
    }),
    { seed: 1 },
  );
});
