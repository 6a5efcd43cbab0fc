import { getFilePath } from '../../src/device/fileDirectory';
import { uploadFiles } from '../../src/device/transfers';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-blob-util', () => ({}));

let xhr;

beforeEach(() => {
  xhr = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => xhr.onabort(),
  };
  global.XMLHttpRequest = jest.fn(() => xhr);
  global.FormData = jest.fn(() => ({ append: jest.fn() }));
});

function startUpload(overrides) {
  return uploadFiles({
    url: 'https://api.example/documents',
    headers: {},
    fields: {},
    parts: [],
    ...overrides,
  });
}

test('sends the fields and then the files in order', () => {
  startUpload({
    fields: { name: 'Órdenes' },
    parts: ['b.dat', 'a.dat'].map(fileName => ({
      fieldName: 'pages',
      fileName,
      mimeType: 'image/jpeg',
    })),
  });

  expect(xhr.send.mock.lastCall[0].append.mock.calls).toMatchObject([
    ['name', 'Órdenes'],
    ['pages', { uri: `file://${getFilePath('b.dat')}` }],
    ['pages', { uri: `file://${getFilePath('a.dat')}` }],
  ]);
});

test('sends the headers', () => {
  startUpload({ headers: { Authorization: 'Bearer token' } });

  expect(xhr.setRequestHeader).toHaveBeenCalledWith(
    'Authorization',
    'Bearer token',
  );
});

test.each([201, 413, 503])('resolves for status %i', async status => {
  const upload = startUpload();

  Object.assign(xhr, { status, responseText: 'body' }).onload();

  expect(await upload).toEqual({ status, body: 'body' });
});

test('reports progress', () => {
  const onProgress = jest.fn();
  startUpload({ onProgress });

  xhr.upload.onprogress({ loaded: 10, total: 40 });

  expect(onProgress).toHaveBeenCalledWith({ loadedBytes: 10, totalBytes: 40 });
});

test.each(['onerror', 'ontimeout'])('rejects after %s', async handlerName => {
  const upload = startUpload();

  xhr[handlerName]();

  await expect(upload).rejects.toThrow('no response');
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
});

test('rejects when the signal is already aborted', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
});
