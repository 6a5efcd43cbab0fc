import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { importFile, removeFile } from './fileDirectory';

const UNLIMITED_SELECTION = 0;

/** Imports every item, or keeps none of them. */
async function importAll(items, importItem) {
  const results = await Promise.allSettled(items.map(importItem));
  const pickedFiles = results.flatMap(({ value }) => value ?? []);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await Promise.all(pickedFiles.map(({ fileName }) => removeFile(fileName)));
    throw failure.reason;
  }
  return pickedFiles;
}

async function importPhoto({ uri }) {
  // The picker's `fileName` is a generated identifier, which means nothing to a user.
  return { fileName: await importFile(uri), originalName: null };
}

async function importDocument({ uri, name }) {
  // Each copy gets a directory of its own, so a fixed name cannot collide.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    // `copyError` is omitted because it can contain a patient's name.
    throw new Error(`keepLocalCopy returned status=${copy.status}`);
  }
  return { fileName: await importFile(copy.localUri), originalName: name };
}

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

/** @type {import('./types').Pickers} */
export const pickers = {
  async pickPhotos() {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: UNLIMITED_SELECTION,
      // These two options make the picker return HEIC photos as JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary returned errorCode=${errorCode}`);
    }
    return importAll(assets, importPhoto);
  },

  async pickFiles() {
    const documents = await pick({
      type: [types.pdf, types.images],
      allowMultiSelection: true,
    }).catch(ignoreCancellation);
    return importAll(documents, importDocument);
  },
};
