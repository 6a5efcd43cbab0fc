import { createFakeSystem } from './shared/fakeSystem';
import { createMemoryFiles } from './test/memoryFiles';
import {
  BlurView,
  createCameraView,
  DatePicker,
  ImageView,
  PdfView,
} from './test/testViews';

/**
 * An in-memory Device for Jest, with an additional `controls` property.
 *
 * @param {object} [settings] Overrides for DEFAULT_SETTINGS in fakeSystem.js.
 */
export function createTestDevice(settings) {
  const { parts, controls } = createFakeSystem({ initialSettings: settings });
  const { files, images, addFile } = createMemoryFiles();
  const keychain = new Map();
  let nextPickedFiles = [];

  async function takePickedFiles() {
    return nextPickedFiles
      .splice(0)
      .map(({ originalName = null, ...file }) => ({
        fileName: addFile(file),
        originalName,
      }));
  }

  return {
    ...parts,
    secureStorage: {
      getItem: async name => keychain.get(name) ?? null,
      async setItem(name, value) {
        keychain.set(name, value);
      },
      async removeItem(name) {
        keychain.delete(name);
      },
    },
    files,
    images,
    pickers: { pickPhotos: takePickedFiles, pickFiles: takePickedFiles },
    CameraView: createCameraView(addFile),
    PdfView,
    ImageView,
    BlurView,
    DatePicker,
    controls: {
      ...controls,
      addFile,
      setPickedFiles(pickedFiles) {
        nextPickedFiles = [...pickedFiles];
      },
      listFileNames: files.listFileNames,
      getKeychainEntries: async () => Object.fromEntries(keychain),
    },
  };
}
