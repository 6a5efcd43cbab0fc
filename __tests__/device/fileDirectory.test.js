import {
  getFilePath,
  importFile,
  listFileNames,
  readFirstBytes,
  removeAllFiles,
  removeFile,
} from '../../src/device/fileDirectory';
import { contentByPath, mkdir, unlink } from './mocks/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));

beforeEach(() => contentByPath.clear());

test.each(['/caches/a b.jpg', 'file:///caches/a%20b.jpg'])(
  'moves the temporary file %s into the directory',
  async location => {
    contentByPath.set('/caches/a b.jpg', 'photo');

    const fileName = await importFile(location);

    expect([...contentByPath]).toEqual([[getFilePath(fileName), 'photo']]);
  },
);

test('lists relative file names', async () => {
  contentByPath.set(getFilePath('a.dat'), 'photo');

  expect(await listFileNames()).toEqual(['a.dat']);
});

test('excludes the directory from backups and protects it', async () => {
  await listFileNames();

  expect(mkdir).toHaveBeenLastCalledWith('/documents/protected', {
    NSURLIsExcludedFromBackupKey: true,
    NSFileProtectionKey: 'NSFileProtectionComplete',
  });
});

test('reads bytes above 127 unchanged', async () => {
  contentByPath.set(getFilePath('a.dat'), '\xff\xd8\xff\xe0');

  expect(await readFirstBytes('a.dat', 3)).toEqual(
    Uint8Array.of(0xff, 0xd8, 0xff),
  );
});

test('removing a missing file succeeds', async () => {
  await expect(removeFile('missing.dat')).resolves.toBeUndefined();
});

test('rejects when a file cannot be removed', async () => {
  contentByPath.set(getFilePath('a.dat'), 'photo');
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await expect(removeFile('a.dat')).rejects.toThrow('EPERM');
});

test.each([
  '/documents/protected/a.dat',
  '/caches/picker/picked',
  '/temporary/photo.jpg',
])('removeAllFiles deletes %s', async path => {
  contentByPath.set(path, 'photo');

  await removeAllFiles();

  expect(contentByPath.size).toBe(0);
});

test('removeAllFiles continues past a cache entry that the system owns', async () => {
  contentByPath.set('/caches/Snapshots', '').set('/caches/photo.jpg', 'photo');
  unlink.mockResolvedValueOnce().mockRejectedValueOnce(new Error('EPERM'));

  await removeAllFiles();

  expect([...contentByPath.keys()]).toEqual(['/caches/Snapshots']);
});
