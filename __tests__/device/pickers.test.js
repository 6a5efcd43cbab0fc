import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { listFileNames } from '../../src/device/fileDirectory';
import { pickers } from '../../src/device/pickers';
import { contentByPath } from './mocks/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const DOCUMENT = { uri: 'content://1', name: 'Orders.pdf' };
const COPY = { status: 'success', localUri: 'file:///caches/picked' };

beforeEach(() => {
  contentByPath.clear();
  contentByPath.set('/caches/picked', 'content');
});

test('stores a picked photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: COPY.localUri }] });

  const [{ fileName }] = await pickers.pickPhotos();

  expect(await listFileNames()).toEqual([fileName]);
});

test('returns no photos after cancellation', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickers.pickPhotos()).toEqual([]);
});

test('rejects when the photo picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(pickers.pickPhotos()).rejects.toThrow('errorCode=others');
});

test('stores a picked file and returns its original name', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([COPY]);

  const pickedFiles = await pickers.pickFiles();

  const [fileName] = await listFileNames();
  expect(pickedFiles).toEqual([{ fileName, originalName: 'Orders.pdf' }]);
});

test('returns no files after cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickers.pickFiles()).toEqual([]);
});

test('keeps no file when one copy fails', async () => {
  pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
  keepLocalCopy
    .mockResolvedValueOnce([COPY])
    .mockResolvedValueOnce([{ status: 'error' }]);

  await expect(pickers.pickFiles()).rejects.toThrow('status=error');
  expect(contentByPath.size).toBe(0);
});
