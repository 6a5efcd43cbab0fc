import { createBlobDirectory } from './blobDirectory';

const directory = createBlobDirectory('keychain');

/** @type {import('../../../src/device/types').SecureStorage} */
export const secureStorage = {
  getItem: async name => (await directory.readBlob(name))?.text() ?? null,
  setItem: (name, value) => directory.writeBlob(name, new Blob([value])),
  removeItem: directory.removeBlob,
};

export async function getKeychainEntries() {
  const entries = {};
  for (const name of await directory.listNames()) {
    entries[name] = await secureStorage.getItem(name);
  }
  return entries;
}
