import { Buffer } from 'node:buffer';

import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { openEncryptedStorage } from '../../../src/store/persistence/encryptedStorage';
import { persistSlice } from '../../../src/store/persistence/persistSlice';
import {
  recordsReceived,
  referralsReceived,
  selectAllReferrals,
  selectRecord,
  selectReferral,
} from '../../../src/store/referrals/recordsSlice';
import { selectUser } from '../../../src/store/session/sessionSlice';
import {
  createTestRuntime,
  relaunchRuntime,
} from '../../support/createTestRuntime';
import { buildRecord, buildReferral, USER } from '../../support/factories';

const buildRecords = count =>
  Array.from({ length: count }, () => buildRecord());

async function createFlushedRuntime(records) {
  const runtime = await createTestRuntime({ records });
  await runtime.flushStore();
  return runtime;
}

test('a cached record is restored whole after a relaunch', async () => {
  const record = buildRecord({ referral: { patientLast: 'García-Núñez' } });
  const runtime = await createFlushedRuntime([record]);

  const { store } = await relaunchRuntime(runtime);

  expect(selectRecord(store.getState(), record.referral.id)).toMatchObject(
    record,
  );
});

test('a referral known only from a search result is not stored', async () => {
  const runtime = await createTestRuntime();
  const referral = buildReferral();
  runtime.store.dispatch(referralsReceived([referral]));
  await runtime.flushStore();

  const { store } = await relaunchRuntime(runtime);

  expect(selectReferral(store.getState(), referral.id)).toBeUndefined();
});

test('the stored bytes of 500 referrals contain no patient name', async () => {
  const runtime = await createFlushedRuntime(buildRecords(500));
  const { keyValueStore } = runtime;

  const rows = await keyValueStore.getMany(await keyValueStore.getAllKeys());
  const decodedRows = Object.values(rows).map(text =>
    Buffer.from(text, 'base64').toString('latin1'),
  );
  const { store } = await relaunchRuntime(runtime);

  expect(selectAllReferrals(store.getState())).toHaveLength(500);
  expect(JSON.stringify([rows, decodedRows])).not.toMatch(/Eleanor|Vasquez/);
});

test('one changed referral rewrites one row', async () => {
  const records = buildRecords(200);
  const runtime = await createFlushedRuntime(records);
  const setMany = jest.spyOn(runtime.keyValueStore, 'setMany');

  runtime.store.dispatch(
    referralsReceived([{ ...records[0].referral, version: 2 }]),
  );
  await runtime.flushStore();

  expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
    expect.stringMatching(/^records\//),
  ]);
});

test('a launch rewrites nothing', async () => {
  const runtime = await createFlushedRuntime(buildRecords(50));
  const setMany = jest.spyOn(runtime.keyValueStore, 'setMany');

  await (await relaunchRuntime(runtime)).flushStore();

  expect(setMany).not.toHaveBeenCalled();
});

test('a corrupt row does not affect the others', async () => {
  const runtime = await createFlushedRuntime([]);
  await runtime.keyValueStore.setItem('members/byId', 'AAAA');

  const { store } = await relaunchRuntime(runtime);

  expect(selectUser(store.getState())).toEqual(USER);
});

test('a failed read stops the launch instead of overwriting data', async () => {
  const runtime = await createFlushedRuntime([]);
  jest
    .spyOn(runtime.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));

  await expect(relaunchRuntime(runtime)).rejects.toThrow('I/O error');
});

test('flushStore rejects when the disk is full', async () => {
  const runtime = await createFlushedRuntime([]);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(runtime.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  runtime.store.dispatch(recordsReceived([buildRecord()]));

  await expect(runtime.flushStore()).rejects.toThrow('Disk full');
});

test('state of an earlier version passes through its migrations', async () => {
  const { keyValueStore, device } = await createFlushedRuntime([]);
  const storage = await openEncryptedStorage({ keyValueStore, ...device });
  await storage.setItem('notes', { text: 'Call', _persist: { version: 1 } });
  const migrations = { 2: ({ text }) => ({ lines: [text] }) };
  const store = configureStore({
    reducer: persistSlice('notes', (state = {}) => state, storage, {
      version: 2,
      migrations,
    }),
    middleware: () => [],
  });

  await new Promise(resolve => persistStore(store, null, resolve));

  expect(store.getState()).toEqual({
    lines: ['Call'],
    _persist: { version: 2, rehydrated: true },
  });
});
