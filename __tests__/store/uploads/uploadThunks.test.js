import { MAX_UPLOAD_BYTES } from '../../../src/constants/documentLimits';
import { signOut } from '../../../src/store/session/endSessionThunks';
import { selectUploads } from '../../../src/store/uploads/uploadSelectors';
import {
  createTestRuntime,
  relaunchRuntime,
} from '../../support/createTestRuntime';
import { queueDocument } from '../../support/documents';
import { buildId } from '../../support/factories';

const referralId = buildId();

let runtime;

const getUploads = ({ store }) => selectUploads(store.getState());

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test('the entry is on disk when enqueueUpload resolves', async () => {
  const clientId = await queueDocument(runtime, { referralId });

  expect(getUploads(await relaunchRuntime(runtime))).toMatchObject([
    { clientId },
  ]);
});

test("a blank name becomes the type's label", async () => {
  await queueDocument(runtime, { referralId, type: 'face_sheet', name: '  ' });

  expect(getUploads(runtime)).toMatchObject([{ name: 'Face sheet' }]);
});

test('a repeated clientId is queued once', async () => {
  const clientId = await queueDocument(runtime, { referralId });

  await queueDocument(runtime, { referralId, clientId });

  expect(getUploads(runtime)).toHaveLength(1);
});

test('refuses pages that exceed 25 MB together', async () => {
  const files = [{ sizeBytes: MAX_UPLOAD_BYTES }, { sizeBytes: 1 }];

  await expect(
    queueDocument(runtime, { referralId, files }),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
});

test('a failed write rejects, and leaves the file to the caller', async () => {
  // redux-persist logs the failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(runtime.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  await expect(queueDocument(runtime, { referralId })).rejects.toMatchObject({
    code: 'phone_storage_unavailable',
  });

  expect(getUploads(runtime)).toEqual([]);
  expect(await runtime.device.files.listFileNames()).toHaveLength(1);
});

test('queues nothing after a sign-out', async () => {
  await runtime.store.dispatch(signOut());

  await expect(queueDocument(runtime, { referralId })).rejects.toMatchObject({
    code: 'canceled',
  });
});
