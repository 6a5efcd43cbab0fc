import {
  PROCESSING_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
} from '../../../src/api/sendTransfer';
import { appStateChanged } from '../../../src/store/appStatusSlice';
import { uploadRetried } from '../../../src/store/uploads/uploadQueueSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildJsonResponse } from '../../support/documents';
import { buildRecord } from '../../support/factories';
import { flushWrites, startTestQueue } from '../../support/uploadQueue';

const RECORD = buildRecord();

let runtime;
let queue;
let clientId;

const getUpload = () => queue.getUploads()[0];

/** Fails `count` attempts, and leaves the next one in flight if the queue makes one. */
async function failAttempts(count) {
  for (let index = 0; index < count; index += 1) {
    await queue.dropConnection();
    await jest.advanceTimersByTimeAsync(getUpload().nextAttemptAt - Date.now());
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime({ records: [RECORD] });
  queue = startTestQueue(runtime, RECORD.referral.id);
  clientId = await queue.addUpload();
});

afterEach(() => queue.stop());

describe('backoff', () => {
  test.each([
    [1, 5_000],
    [2, 30_000],
    [3, 120_000],
    [4, 600_000],
    [19, 600_000],
  ])('after failure %i, waits %i ms', async (failureCount, delayMs) => {
    await failAttempts(failureCount - 1);
    await queue.dropConnection();

    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(queue.requests).toHaveLength(failureCount);
    await jest.advanceTimersByTimeAsync(1);
    expect(queue.requests).toHaveLength(failureCount + 1);
  });

  test('fails after 20 attempts', async () => {
    await failAttempts(20);

    expect(queue.requests).toHaveLength(20);
    expect(getUpload().failureCode).toBe('upload_attempts_exhausted');
  });

  test('Retry starts the attempts again', async () => {
    await failAttempts(20);

    runtime.store.dispatch(uploadRetried(clientId));
    await flushWrites();

    expect(queue.requests).toHaveLength(21);
    expect(getUpload().attemptCount).toBe(0);
  });

  test('a reconnect skips the remaining delay', async () => {
    await queue.dropConnection();
    await queue.setOnline(false);

    await queue.setOnline(true);

    expect(queue.requests).toHaveLength(2);
  });

  test('returning to the app skips the remaining delay', async () => {
    await queue.dropConnection();
    runtime.store.dispatch(appStateChanged('background'));

    runtime.store.dispatch(appStateChanged('active'));
    await flushWrites();

    expect(queue.requests).toHaveLength(2);
  });

  test('a request that fails while offline consumes no attempt', async () => {
    await queue.setOnline(false);

    await queue.dropConnection();

    expect(getUpload().attemptCount).toBe(0);
  });

  test('a waiting upload does not block the next one', async () => {
    await queue.dropConnection();

    await queue.addUpload({ name: 'Second' });

    expect(queue.requests[1].fields.name).toBe('Second');
  });
});

describe('a request in flight at reconnect', () => {
  beforeEach(() => queue.setOnline(false));

  test('is sent again at once if it made no progress', async () => {
    await queue.setOnline(true);

    expect(queue.requests).toHaveLength(2);
  });

  test('consumes no attempt when it is sent again', async () => {
    await queue.setOnline(true);

    expect(getUpload().attemptCount).toBe(0);
  });

  test('continues if it made progress', async () => {
    queue.requests[0].onProgress({ loadedBytes: 1, totalBytes: 1000 });

    await queue.setOnline(true);

    expect(queue.requests[0].signal.aborted).toBe(false);
  });

  test('is not restarted twice in a row', async () => {
    await queue.setOnline(true);

    await queue.setOnline(false);
    await queue.setOnline(true);

    expect(queue.requests[1].signal.aborted).toBe(false);
  });
});

describe('refusals', () => {
  test.each([
    [413, { code: 'image_too_large' }, 'image_too_large'],
    [413, 'Request Entity Too Large', 'payload_too_large'],
    [415, { code: 'unsupported_media_type' }, 'unsupported_media_type'],
    [422, { code: 'too_many_pages' }, 'too_many_pages'],
    [422, { code: 'validation_error' }, 'upload_refused'],
    [404, { code: 'not_found' }, 'referral_unavailable'],
  ])('%i %j fails at once as %s', async (status, data, expectedCode) => {
    await queue.sendResponse(buildJsonResponse(status, data));

    expect(getUpload().failureCode).toBe(expectedCode);
  });

  test.each([408, 429, 500, 503])('%i is retried', async status => {
    await queue.sendResponse({ status, body: '' });
    await jest.advanceTimersByTimeAsync(5_000);

    expect(queue.requests).toHaveLength(2);
  });

  test('a refused file stays on the phone', async () => {
    await queue.sendResponse({ status: 415, body: '' });

    expect(await runtime.device.files.listFileNames()).toHaveLength(1);
  });

  test('a reconnect does not resend a refused file', async () => {
    await queue.sendResponse({ status: 415, body: '' });

    await queue.setOnline(false);
    await queue.setOnline(true);

    expect(queue.requests).toHaveLength(1);
  });

  test('an upload whose file is gone fails with that reason', async () => {
    await runtime.device.files.removeAllFiles();

    await failAttempts(1);

    expect(getUpload().failureCode).toBe('file_missing');
  });
});

describe('timeouts', () => {
  const reportProgress = loadedBytes =>
    queue.requests[0].onProgress({ loadedBytes, totalBytes: 1000 });

  test('a stalled upload consumes an attempt', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(getUpload().attemptCount).toBe(1);
  });

  test('a slow upload continues while it progresses', async () => {
    for (const loadedBytes of [1, 2, 3, 4, 5]) {
      reportProgress(loadedBytes);
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    }

    expect(queue.requests[0].signal.aborted).toBe(false);
  });

  test.each([
    [PROCESSING_TIMEOUT_MS - 1, false],
    [PROCESSING_TIMEOUT_MS, true],
  ])('%i ms after the last byte, aborted is %s', async (delayMs, isAborted) => {
    reportProgress(1000);

    await jest.advanceTimersByTimeAsync(delayMs);

    expect(queue.requests[0].signal.aborted).toBe(isAborted);
  });
});
