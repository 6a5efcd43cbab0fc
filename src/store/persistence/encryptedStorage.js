import { bytesToHex, hexToBytes, randomBytes } from '@noble/ciphers/utils.js';
import { shallowEqual } from 'react-redux';

import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { decryptValue, encryptValue } from './codec';

const KEYCHAIN_ENTRY_NAME = 'storageKey';
const KEY_LENGTH_BYTES = 32;

/**
 * A redux-persist storage engine that encrypts each top-level property of a slice into its own row,
 * named `slice/property`. A change rewrites only its row, and no row nears Android's 2 MB limit.
 * Nothing is written while there is no key: before `createKey` and after `destroy`.
 *
 * Rejects if the keychain or `keyValueStore` cannot be read, so that stored data is never overwritten
 * because of a temporary failure.
 */
export async function openEncryptedStorage({ keyValueStore, secureStorage }) {
  const storedKey = await secureStorage.getItem(KEYCHAIN_ENTRY_NAME);
  let encryptionKey = storedKey ? hexToBytes(storedKey) : null;
  const writtenRows = encryptionKey ? await readRows() : new Map();
  const latestSlices = new Map();
  let lastWrite = Promise.resolve();

  async function readRows() {
    const texts = await keyValueStore.getMany(await keyValueStore.getAllKeys());
    const rows = new Map();
    for (const [rowName, text] of Object.entries(texts)) {
      try {
        rows.set(rowName, decryptValue(text, encryptionKey));
      } catch {
        // A corrupt row can never be read again; the other rows still open.
        await keyValueStore.removeItem(rowName);
      }
    }
    return rows;
  }

  function getWrittenSlice(sliceName) {
    const prefix = `${sliceName}/`;
    return Object.fromEntries(
      [...writtenRows]
        .filter(([rowName]) => rowName.startsWith(prefix))
        .map(([rowName, value]) => [rowName.slice(prefix.length), value]),
    );
  }

  async function writeSlice(sliceName) {
    const writeKey = encryptionKey;
    const latest = latestSlices.get(sliceName);
    if (!writeKey || !latest) {
      return;
    }
    const written = getWrittenSlice(sliceName);
    const changedRows = Object.entries(latest)
      .filter(([property, value]) => !shallowEqual(value, written[property]))
      .map(([property, value]) => [`${sliceName}/${property}`, value]);
    const removedRowNames = Object.keys(written)
      .filter(property => !(property in latest))
      .map(property => `${sliceName}/${property}`);

    const texts = {};
    for (const [index, [rowName, value]] of changedRows.entries()) {
      if (index > 0) {
        await yieldToEventLoop();
      }
      texts[rowName] = encryptValue(value, writeKey);
    }
    if (changedRows.length > 0) {
      await keyValueStore.setMany(texts);
      changedRows.forEach(([name, value]) => writtenRows.set(name, value));
    }
    if (removedRowNames.length > 0) {
      await keyValueStore.removeMany(removedRowNames);
      removedRowNames.forEach(rowName => writtenRows.delete(rowName));
    }
  }

  /** Runs `operation` after the earlier ones, whether or not they failed. */
  function enqueueWrite(operation) {
    lastWrite = lastWrite.then(operation, operation);
    return lastWrite;
  }

  return {
    async getItem(sliceName) {
      const slice = getWrittenSlice(sliceName);
      return Object.keys(slice).length > 0 ? slice : null;
    },

    setItem(sliceName, slice) {
      latestSlices.set(sliceName, { ...slice });
      return enqueueWrite(() => writeSlice(sliceName));
    },

    /** Writes whatever is still unwritten, and rejects if that fails. */
    flush: () =>
      enqueueWrite(async () => {
        for (const sliceName of [...latestSlices.keys()]) {
          await writeSlice(sliceName);
        }
      }),

    createKey: () =>
      enqueueWrite(async () => {
        if (!encryptionKey) {
          const newKey = randomBytes(KEY_LENGTH_BYTES);
          await secureStorage.setItem(KEYCHAIN_ENTRY_NAME, bytesToHex(newKey));
          encryptionKey = newKey;
        }
      }),

    /** Deletes the key first: without it, rows that survive an interruption are unreadable. */
    destroy() {
      encryptionKey = null;
      latestSlices.clear();
      return enqueueWrite(async () => {
        writtenRows.clear();
        try {
          await secureStorage.removeItem(KEYCHAIN_ENTRY_NAME);
        } finally {
          await keyValueStore.clear();
        }
      });
    },
  };
}
