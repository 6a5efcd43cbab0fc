import {
  recordsReceived,
  referralsRemoved,
  selectAllRecords,
  selectRecord,
} from '../../../src/store/referrals/recordsSlice';
import {
  OFFLINE_REFERRAL_LIMIT,
  syncOfflineCache,
} from '../../../src/store/referrals/syncOfflineCache';
import { endAccess } from '../../../src/store/session/endSessionThunks';
import { yieldToEventLoop } from '../../../src/utils/yieldToEventLoop';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildId, buildRecord } from '../../support/factories';

const FULL_SNAPSHOT = Array.from({ length: OFFLINE_REFERRAL_LIMIT }, () =>
  buildRecord({ referral: { receivedAt: '2026-03-02T15:00:00Z' } }),
);
const OLDER = '2026-01-01T00:00:00Z';
const NEWER = '2026-04-01T00:00:00Z';

/** Syncs a cache that holds `record`, and returns what is left of it. */
async function syncWithCachedRecord(record, snapshotRecords) {
  const { store, server } = await createTestRuntime({ records: [record] });
  server.setResponse('GET /offline-snapshot', { items: snapshotRecords });
  await store.dispatch(syncOfflineCache());
  return selectRecord(store.getState(), record.referral.id);
}

test('drops a referral that is missing from a complete snapshot', async () => {
  expect(await syncWithCachedRecord(buildRecord(), [])).toBeUndefined();
});

test('drops a recent referral that is missing from a full snapshot', async () => {
  const record = buildRecord({ referral: { receivedAt: NEWER } });

  expect(await syncWithCachedRecord(record, FULL_SNAPSHOT)).toBeUndefined();
});

test('stops storing a referral that is older than the newest 500', async () => {
  const record = buildRecord({ referral: { receivedAt: OLDER } });

  expect(await syncWithCachedRecord(record, FULL_SNAPSHOT)).toMatchObject({
    isCached: false,
  });
});

test('drops an old referral of a branch that the user lost', async () => {
  const record = buildRecord({
    referral: { receivedAt: OLDER, branchId: buildId() },
  });

  expect(await syncWithCachedRecord(record, FULL_SNAPSHOT)).toBeUndefined();
});

test('keeps a referral that arrives while the snapshot loads', async () => {
  const { store, server } = await createTestRuntime();
  const resolveSnapshot = server.deferResponse('GET /offline-snapshot');
  const record = buildRecord();

  const sync = store.dispatch(syncOfflineCache());
  store.dispatch(recordsReceived([record]));
  resolveSnapshot({ items: [] });
  await sync;

  expect(selectRecord(store.getState(), record.referral.id)).toBeDefined();
});

test('does not restore a referral that was removed while the snapshot loaded', async () => {
  const record = buildRecord();
  const { store, server } = await createTestRuntime({ records: [record] });
  const resolveSnapshot = server.deferResponse('GET /offline-snapshot');

  const sync = store.dispatch(syncOfflineCache());
  store.dispatch(referralsRemoved([record.referral.id]));
  resolveSnapshot({ items: [record] });
  await sync;

  expect(selectRecord(store.getState(), record.referral.id)).toBeUndefined();
});

test('a removal in the middle of a sync leaves no record', async () => {
  const { store, server } = await createTestRuntime();
  server.setResponse('GET /offline-snapshot', { items: FULL_SNAPSHOT });
  const sync = store.dispatch(syncOfflineCache());
  await yieldToEventLoop();

  await store.dispatch(endAccess());
  await sync;

  expect(selectAllRecords(store.getState())).toEqual([]);
});
