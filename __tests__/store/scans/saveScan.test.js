import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { startScanRecovery } from '../../../src/services/uploads/scanRecovery';
import { saveScan } from '../../../src/store/scans/saveScan';
import {
  pageMoved,
  scanDetailsChanged,
  selectScans,
} from '../../../src/store/scans/scansSlice';
import { selectUploads } from '../../../src/store/uploads/uploadSelectors';
import { relaunchRuntime } from '../../support/createTestRuntime';
import { buildId } from '../../support/factories';
import { createScanRuntime, getPages } from '../../support/scans';

let runtime;
let referralId;
let pages;

beforeEach(async () => {
  ({ runtime, referralId, pages } = await createScanRuntime({
    pageCount: 2,
    isOnline: false,
  }));
  const changes = { type: 'orders', name: 'Signed orders' };
  runtime.store.dispatch(scanDetailsChanged({ referralId, changes }));
  await runtime.flushStore();
});

const dispatchSave = () => runtime.store.dispatch(saveScan(referralId));
const getUploads = () => selectUploads(runtime.store.getState());

/** Returns a list that receives the stored rows as they are before each write. */
function recordStoredRows(keyValueStore) {
  const snapshots = [];
  for (const methodName of ['setMany', 'removeMany']) {
    const write = keyValueStore[methodName].bind(keyValueStore);
    keyValueStore[methodName] = async rows => {
      snapshots.push(
        await keyValueStore.getMany(await keyValueStore.getAllKeys()),
      );
      return write(rows);
    };
  }
  return snapshots;
}

async function countCopiesAfterLaunch(storedRows) {
  const keyValueStore = createAsyncStorage(buildId());
  await keyValueStore.setMany(storedRows);
  const relaunched = await relaunchRuntime({ ...runtime, keyValueStore });
  startScanRecovery(relaunched);
  const state = relaunched.store.getState();
  return {
    scanCount: selectScans(state).length,
    uploadCount: selectUploads(state).length,
  };
}

test('queues the pages in their order, with the type and name', async () => {
  runtime.store.dispatch(pageMoved({ referralId, from: 1, to: 0 }));

  await dispatchSave();

  expect(getUploads()).toMatchObject([
    {
      referralId,
      type: 'orders',
      name: 'Signed orders',
      isScan: true,
      files: [
        { fileName: pages[1].output.fileName },
        { fileName: pages[0].output.fileName },
      ],
    },
  ]);
});

test('keeps only the files that the upload needs', async () => {
  await dispatchSave();

  expect(await runtime.device.files.listFileNames()).toEqual(
    pages.map(page => page.output.fileName),
  );
});

test('two simultaneous saves queue one upload', async () => {
  await Promise.all([dispatchSave(), dispatchSave()]);

  expect(getUploads()).toHaveLength(1);
});

test('a save that cannot be stored keeps the scan', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(runtime.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(dispatchSave()).rejects.toMatchObject({
    code: 'phone_storage_unavailable',
  });

  expect(getPages(runtime, referralId)).toEqual(pages);
  expect(getUploads()).toEqual([]);
});

test('an app kill before any write of a save leaves exactly one copy', async () => {
  const snapshots = recordStoredRows(runtime.keyValueStore);
  await dispatchSave();

  const copyCounts = await Promise.all(snapshots.map(countCopiesAfterLaunch));

  expect(copyCounts).toEqual([
    { scanCount: 1, uploadCount: 0 },
    { scanCount: 0, uploadCount: 1 },
  ]);
});

test('a saved scan does not return after an app kill', async () => {
  await dispatchSave();

  expect(getPages(await relaunchRuntime(runtime), referralId)).toEqual([]);
});
