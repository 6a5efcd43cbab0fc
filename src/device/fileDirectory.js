import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

const DIRECTORY_PATH = `${fs.DocumentDirectoryPath}/protected`;
const PROTECTION = { NSFileProtectionKey: 'NSFileProtectionComplete' };

export function getFilePath(fileName) {
  return `${DIRECTORY_PATH}/${fileName}`;
}

function createDirectory() {
  return fs.mkdir(DIRECTORY_PATH, {
    ...PROTECTION,
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** Returns an unused name in the directory, which it creates if necessary. */
export async function createFileName() {
  await createDirectory();
  // Content decides a file's type. iOS image loaders assume ".png" when there is no extension.
  return `${generateUuid()}.dat`;
}

/** Moves a library's temporary file, given as a path or a file URI, into the directory. */
export async function importFile(temporaryLocation) {
  const fileName = await createFileName();
  await fs.moveFile(
    decodeURI(temporaryLocation),
    getFilePath(fileName),
    PROTECTION,
  );
  return fileName;
}

export async function listFileNames() {
  await createDirectory();
  return fs.readdir(DIRECTORY_PATH);
}

export async function getFileSize(fileName) {
  const { size } = await fs.stat(getFilePath(fileName));
  return size;
}

export async function readFirstBytes(fileName, byteCount) {
  // The library's 'ascii' encoding is Latin-1: one character for each byte.
  const text = await fs.read(getFilePath(fileName), byteCount, 0, 'ascii');
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

export function readText(fileName) {
  return fs.readFile(getFilePath(fileName), 'utf8');
}

async function removePath(path) {
  try {
    await fs.unlink(path);
  } catch (error) {
    // `unlink` rejects for a missing path, with a different code on each platform.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export function removeFile(fileName) {
  return removePath(getFilePath(fileName));
}

async function emptyCacheDirectory(directoryPath) {
  const entryNames = await fs.readdir(directoryPath);
  // iOS keeps entries here that the app may not delete.
  await Promise.allSettled(
    entryNames.map(entryName => fs.unlink(`${directoryPath}/${entryName}`)),
  );
}

export async function removeAllFiles() {
  await Promise.all([
    removePath(DIRECTORY_PATH),
    emptyCacheDirectory(fs.CachesDirectoryPath),
    emptyCacheDirectory(fs.TemporaryDirectoryPath),
  ]);
}
