import ReactNativeBlobUtil from 'react-native-blob-util';
import { getFilePath } from '../../src/device/fileDirectory';
import { downloadFile } from '../../src/device/transfers';
import { contentByPath } from './mocks/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

const REQUEST = { url: 'https://api.example/documents/1/file', headers: {} };

/** The download writes `body`, reports progress, and completes unless it is cancelled by then. */
function mockResponse({ status, body }) {
  ReactNativeBlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      let reportProgress;
      let cancel;
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        setImmediate(() => {
          contentByPath.set(path, body);
          reportProgress(2, body.length);
          resolve({ info: () => ({ status }) });
        });
      });
      return Object.assign(task, {
        cancel,
        progress: listener => (reportProgress = listener),
      });
    },
  }));
}

beforeEach(() => contentByPath.clear());

test('stores the body of a 200 response', async () => {
  mockResponse({ status: 200, body: '%PDF' });

  const { fileName } = await downloadFile(REQUEST);

  expect(contentByPath.get(getFilePath(fileName))).toBe('%PDF');
});

test('returns the body of an error response', async () => {
  mockResponse({ status: 403, body: '{"code":"access_ended"}' });

  expect(await downloadFile(REQUEST)).toEqual({
    status: 403,
    fileName: null,
    body: '{"code":"access_ended"}',
  });
});

test('keeps no file after an error response', async () => {
  mockResponse({ status: 404, body: '{}' });

  await downloadFile(REQUEST);

  expect(contentByPath.size).toBe(0);
});

test('reports progress', async () => {
  mockResponse({ status: 200, body: '%PDF' });
  const onProgress = jest.fn();

  await downloadFile({ ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith({ loadedBytes: 2, totalBytes: 4 });
});

test('deletes the partial file when the signal aborts', async () => {
  mockResponse({ status: 200, body: '%PDF' });
  const controller = new AbortController();

  const download = downloadFile({
    ...REQUEST,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toThrow('canceled');
  expect(contentByPath.size).toBe(0);
});
