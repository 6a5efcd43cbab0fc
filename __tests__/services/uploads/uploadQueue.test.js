import { recordsReceived } from '../../../src/store/referrals/recordsSlice';
import { signOut } from '../../../src/store/session/endSessionThunks';
import { removeUpload } from '../../../src/store/uploads/uploadThunks';
import {
  createTestRuntime,
  relaunchRuntime,
  resolveWithTimers,
  signIn,
} from '../../support/createTestRuntime';
import { buildDocument, buildJsonResponse } from '../../support/documents';
import { buildRecord } from '../../support/factories';
import { flushWrites, startTestQueue } from '../../support/uploadQueue';

const RECORD = buildRecord();
const referralId = RECORD.referral.id;

let runtime;
let queue;

const listFileNames = () => runtime.device.files.listFileNames();

async function killAndRelaunch() {
  queue.stop();
  runtime = await relaunchRuntime(runtime);
  queue = startTestQueue(runtime, referralId);
  await flushWrites();
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime({ records: [RECORD] });
  queue = startTestQueue(runtime, referralId);
});

afterEach(() => queue.stop());

describe('sending', () => {
  test('posts the fields without extending the session', async () => {
    const clientId = await queue.addUpload({ name: 'Órdenes' });

    expect(queue.requests).toMatchObject([
      {
        url: expect.stringContaining(`/referrals/${referralId}/documents`),
        headers: { 'X-Background-Request': 'true' },
        fields: { clientId, type: 'orders', name: 'Órdenes' },
        parts: [{ fieldName: 'file', mimeType: 'application/pdf' }],
      },
    ]);
  });

  test("sends a scan's pages in order", async () => {
    await queue.addUpload({ pageCount: 2 });

    expect(queue.requests[0].parts).toMatchObject([
      { fieldName: 'pages', fileName: 'file-1' },
      { fieldName: 'pages', fileName: 'file-2' },
    ]);
  });

  test('sends the second document after the first is confirmed', async () => {
    await queue.addUpload({ name: 'First' });
    await queue.addUpload({ name: 'Second' });
    expect(queue.requests).toHaveLength(1);

    await queue.confirmUpload();

    expect(queue.requests[1].fields.name).toBe('Second');
  });

  test('sends nothing while offline', async () => {
    await queue.setOnline(false);

    await queue.addUpload();

    expect(queue.requests).toEqual([]);
  });

  test('sends at once on reconnect', async () => {
    await queue.setOnline(false);
    await queue.addUpload();

    await queue.setOnline(true);

    expect(queue.requests).toHaveLength(1);
  });

  test('removing an upload aborts its request', async () => {
    const clientId = await queue.addUpload();

    await resolveWithTimers(runtime.store.dispatch(removeUpload(clientId)));

    expect(queue.requests[0].signal.aborted).toBe(true);
  });
});

describe('confirmation', () => {
  test('deletes the local copy only after the server confirms', async () => {
    await queue.addUpload();
    expect(await listFileNames()).toHaveLength(1);

    await queue.confirmUpload();

    expect(await listFileNames()).toEqual([]);
  });

  test("keeps the local copy if the entry's removal cannot be written", async () => {
    await queue.addUpload();
    // redux-persist logs the failed write.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest
      .spyOn(runtime.keyValueStore, 'removeMany')
      .mockRejectedValue(new Error('Disk full'));

    await queue.confirmUpload();

    expect(await listFileNames()).toHaveLength(1);
  });

  test("does not take a proxy's 200 page as confirmation", async () => {
    await queue.addUpload();

    await queue.sendResponse({ status: 200, body: '<html>Guest Wi-Fi</html>' });

    expect(queue.getItems()).toMatchObject([{ uploadState: 'queued' }]);
  });

  test('lists the document once in every state from queued to uploaded', async () => {
    await queue.addUpload();
    const itemCounts = new Set();
    runtime.store.subscribe(() => itemCounts.add(queue.getItems().length));

    await queue.confirmUpload();

    expect([...itemCounts]).toEqual([1]);
    expect(queue.getItems()).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});

describe('a lost response', () => {
  test('repeats the request with the same clientId', async () => {
    const clientId = await queue.addUpload();
    await queue.dropConnection();
    await jest.advanceTimersByTimeAsync(5_000);

    await queue.confirmUpload(200);

    expect(queue.requests[1].fields.clientId).toBe(clientId);
    expect(queue.getItems()).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('needs no second request once the record lists the document', async () => {
    const clientId = await queue.addUpload();
    await queue.dropConnection();

    const documents = [buildDocument({ clientId, referralId })];
    runtime.store.dispatch(recordsReceived([{ ...RECORD, documents }]));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(queue.requests).toHaveLength(1);
    expect(queue.getUploads()).toEqual([]);
  });
});

describe('an app kill', () => {
  test('mid-upload sends the same document again', async () => {
    const clientId = await queue.addUpload();
    queue.requests[0].onProgress({ loadedBytes: 500, totalBytes: 1000 });

    await killAndRelaunch();

    expect(queue.requests).toMatchObject([{ fields: { clientId } }]);
  });

  test('keeps the attempt count', async () => {
    await queue.addUpload();
    await queue.dropConnection();
    await flushWrites();

    await killAndRelaunch();

    expect(queue.getUploads()).toMatchObject([{ attemptCount: 1 }]);
  });

  test('after confirmation sends nothing', async () => {
    await queue.addUpload();
    await queue.confirmUpload();

    await killAndRelaunch();

    expect(queue.requests).toEqual([]);
  });
});

describe('the end of a session', () => {
  const EXPIRED = buildJsonResponse(401, { code: 'session_expired' });

  test('a 401 pauses the queue without consuming an attempt', async () => {
    await queue.addUpload();

    await queue.sendResponse(EXPIRED);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(queue.requests).toHaveLength(1);
    expect(queue.getUploads()).toMatchObject([{ attemptCount: 0 }]);
  });

  test('the upload resumes after the same user signs in', async () => {
    const clientId = await queue.addUpload();
    await queue.sendResponse(EXPIRED);

    await signIn(runtime);
    await killAndRelaunch();

    expect(queue.requests).toMatchObject([{ fields: { clientId } }]);
  });

  test('a 403 access_ended wipes the queue and its files', async () => {
    await queue.addUpload();

    await queue.sendResponse(buildJsonResponse(403, { code: 'access_ended' }));

    expect(queue.getUploads()).toEqual([]);
    expect(await listFileNames()).toEqual([]);
  });

  test('signing out aborts the upload in flight', async () => {
    await queue.addUpload();

    await resolveWithTimers(runtime.store.dispatch(signOut()));

    expect(queue.requests[0].signal.aborted).toBe(true);
  });
});
