import { startAccessMonitor } from '../../../src/services/session/accessMonitor';
import { expireSession } from '../../../src/store/session/endSessionThunks';
import { selectSessionStatus } from '../../../src/store/session/sessionSlice';
import {
  createTestRuntime,
  resolveWithTimers,
} from '../../support/createTestRuntime';

let runtime;
let stopMonitor;

const getStatus = () => selectSessionStatus(runtime.store.getState());

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  stopMonitor = startAccessMonitor(runtime);
});

afterEach(() => stopMonitor());

test.each([
  [401, 'session_expired', 'expired'],
  [403, 'access_ended', 'accessEnded'],
  [403, 'forbidden', 'active'],
])('HTTP %i %s leads to %s', async (status, code, expectedStatus) => {
  runtime.server.setError('GET /me', status, { code });

  await runtime.client.get('/me').catch(() => {});

  expect(getStatus()).toBe(expectedStatus);
});

test.each([
  [4401, 'expired'],
  [4403, 'accessEnded'],
  [1006, 'active'],
])('close code %i leads to %s', (code, expectedStatus) => {
  runtime.socket.connect();

  runtime.socketServer.closeConnection(code);

  expect(getStatus()).toBe(expectedStatus);
});

test('an expired token still reveals a removal', async () => {
  runtime.server.setError('GET /me', 403, { code: 'access_ended' });

  await resolveWithTimers(runtime.store.dispatch(expireSession()));

  expect(getStatus()).toBe('accessEnded');
});
