import {
  MAX_PENDING_REFERRALS,
  SOCKET_GRACE_MS,
  startCacheSync,
} from '../../../src/services/sync/cacheSync';
import { SYNC_RETRY_DELAY_MS } from '../../../src/services/sync/fullSync';
import { selectReferral } from '../../../src/store/referrals/recordsSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  buildAccount,
  buildId,
  buildPage,
  buildRecord,
} from '../../support/factories';

const SNAPSHOT_ROUTE = 'GET /offline-snapshot';

let runtime;
let server;
let stopSync;

const getSnapshotCount = () => server.getRequests(SNAPSHOT_ROUTE).length;

async function connectSocket() {
  runtime.socket.connect();
  runtime.socketServer.acceptConnection();
  await jest.advanceTimersByTimeAsync(0);
}

const sendReferralChanged = referralId =>
  runtime.socketServer.sendFrame({ type: 'referral.changed', referralId });

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  server = runtime.server;
  server.setResponse('GET /me', buildAccount());
  server.setResponse('GET /members', buildPage([]));
  server.setResponse(SNAPSHOT_ROUTE, { items: [] });
  stopSync = startCacheSync(runtime);
});

afterEach(() => stopSync());

test('a launch syncs once', async () => {
  await connectSocket();
  await jest.advanceTimersByTimeAsync(SOCKET_GRACE_MS);

  expect(getSnapshotCount()).toBe(1);
});

test('syncs although the socket never connects', async () => {
  await jest.advanceTimersByTimeAsync(SOCKET_GRACE_MS);

  expect(getSnapshotCount()).toBe(1);
});

test('syncs again on resync', async () => {
  await connectSocket();

  runtime.socketServer.sendFrame({ type: 'resync' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSnapshotCount()).toBe(2);
});

test('retries a failed sync', async () => {
  server.setError(SNAPSHOT_ROUTE, 503, { code: 'service_unavailable' });
  await connectSocket();

  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(getSnapshotCount()).toBe(2);
});

test('fetches a changed referral', async () => {
  const record = buildRecord();
  const { id } = record.referral;
  server.setResponse(`GET /referrals/${id}/record`, record);
  await connectSocket();

  sendReferralChanged(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectReferral(runtime.store.getState(), id)).toEqual(record.referral);
});

test('replaces a burst of changes with one snapshot', async () => {
  await connectSocket();
  const ids = Array.from({ length: MAX_PENDING_REFERRALS + 2 }, buildId);
  server.deferResponse(`GET /referrals/${ids[0]}/record`);

  ids.forEach(sendReferralChanged);
  await jest.advanceTimersByTimeAsync(SOCKET_GRACE_MS);

  expect(getSnapshotCount()).toBe(2);
});
