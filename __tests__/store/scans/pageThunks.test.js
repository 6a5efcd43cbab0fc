import { markReferralOpened } from '../../../src/store/referrals/recentReferralsSlice';
import { referralsRemoved } from '../../../src/store/referrals/recordsSlice';
import { syncOfflineCache } from '../../../src/store/referrals/syncOfflineCache';
import {
  addPage,
  cropPage,
  deletePage,
  discardScan,
  retakePage,
  rotatePage,
} from '../../../src/store/scans/pageThunks';
import {
  getPageFileNames,
  MAX_SCAN_PAGES,
  selectScanFileNames,
} from '../../../src/store/scans/scansSlice';
import {
  expireSession,
  signOut,
} from '../../../src/store/session/endSessionThunks';
import { FULL_CROP } from '../../../src/utils/cropGeometry';
import { relaunchRuntime, signIn } from '../../support/createTestRuntime';
import { buildId, TEAMMATE } from '../../support/factories';
import {
  createCapture,
  createScanRuntime,
  getPages,
} from '../../support/scans';

const TOP_HALF = { ...FULL_CROP, bottom: 0.5 };

let runtime;
let referralId;
let pages;

beforeEach(async () => {
  ({ runtime, referralId, pages } = await createScanRuntime({ pageCount: 2 }));
});

const dispatchThunk = action => runtime.store.dispatch(action);
const listFileNames = () => runtime.device.files.listFileNames();
const getFirstPage = () => getPages(runtime, referralId)[0];

/** A capture during which `action` is dispatched. */
const createInterruptedCapture = action => async () => {
  await dispatchThunk(action);
  return runtime.device.controls.addFile();
};

test('pages survive an app kill', async () => {
  expect(getPages(await relaunchRuntime(runtime), referralId)).toEqual(pages);
});

test('pages survive session expiry', async () => {
  await dispatchThunk(expireSession());
  await signIn(runtime);

  expect(getPages(runtime, referralId)).toEqual(pages);
});

test('a sign-in by someone else deletes the pages', async () => {
  await dispatchThunk(expireSession());
  await signIn(runtime, TEAMMATE);

  expect(getPages(runtime, referralId)).toEqual([]);
});

test('losing access to the referral drops its pages', () => {
  dispatchThunk(referralsRemoved([referralId]));

  expect(getPages(runtime, referralId)).toEqual([]);
});

test('a sync keeps the pages of a referral that is too old for the offline cache', async () => {
  const oldReferralId = buildId();
  dispatchThunk(markReferralOpened(oldReferralId));
  await dispatchThunk(addPage(oldReferralId, createCapture(runtime)));
  runtime.server.setResponse('GET /offline-snapshot', { items: [] });

  await dispatchThunk(syncOfflineCache());

  expect(getPages(runtime, oldReferralId)).toHaveLength(1);
});

test('each referral has its own scan', async () => {
  await dispatchThunk(addPage(buildId(), createCapture(runtime)));

  expect(getPages(runtime, referralId)).toEqual(pages);
});

test('a page past the limit is refused and deleted', async () => {
  for (let count = pages.length; count <= MAX_SCAN_PAGES; count += 1) {
    await dispatchThunk(addPage(referralId, createCapture(runtime)));
  }

  expect(getPages(runtime, referralId)).toHaveLength(MAX_SCAN_PAGES);
  expect(await listFileNames()).toHaveLength(3 * MAX_SCAN_PAGES);
});

test.each([
  ['a crop', () => cropPage(referralId, pages[0], TOP_HALF)],
  ['a rotation', () => rotatePage(referralId, pages[0])],
  [
    'a retake',
    () => retakePage(referralId, pages[0].id, createCapture(runtime)),
  ],
  ['a deletion', () => deletePage(referralId, pages[0].id)],
  ['a discard', () => discardScan(referralId)],
  [
    'a sign-out during a capture',
    () => addPage(buildId(), createInterruptedCapture(signOut())),
  ],
])(
  '%s leaves exactly the files that the pages use',
  async (_name, createThunk) => {
    await dispatchThunk(createThunk());

    expect(new Set(await listFileNames())).toEqual(
      new Set(selectScanFileNames(runtime.store.getState())),
    );
  },
);

test.each([
  ['a sign-out', () => signOut()],
  ['a discard', () => discardScan(referralId)],
])('a photo that finishes after %s is deleted', async (_name, createAction) => {
  await dispatchThunk(
    addPage(referralId, createInterruptedCapture(createAction())),
  );

  expect(await listFileNames()).toEqual([]);
});

test('a crop can be undone, because it keeps the photo', async () => {
  await dispatchThunk(cropPage(referralId, pages[0], TOP_HALF));
  await dispatchThunk(cropPage(referralId, getFirstPage(), FULL_CROP));

  expect(getFirstPage().output).toMatchObject({ width: 1650, height: 2200 });
});

test('a retake keeps the position of the page', async () => {
  const fileName = runtime.device.controls.addFile();

  await dispatchThunk(
    retakePage(referralId, pages[0].id, async () => fileName),
  );

  expect(getPages(runtime, referralId)).toMatchObject([
    { source: { fileName } },
    pages[1],
  ]);
});

test('a retake that fails keeps the old page and no new file', async () => {
  jest
    .spyOn(runtime.device.images, 'cropImage')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(
    dispatchThunk(retakePage(referralId, pages[0].id, createCapture(runtime))),
  ).rejects.toThrow('ENOSPC');

  expect(getPages(runtime, referralId)).toEqual(pages);
  expect(await listFileNames()).toEqual(pages.flatMap(getPageFileNames));
});

test('an edit that cannot be stored keeps the files of the stored page', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(runtime.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(dispatchThunk(rotatePage(referralId, pages[0]))).rejects.toThrow(
    'ENOSPC',
  );

  expect(await listFileNames()).toContain(pages[0].output.fileName);
});
