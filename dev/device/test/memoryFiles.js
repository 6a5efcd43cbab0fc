import { limitImageSize } from '../../../src/device/imageSize';

const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xe0];

async function rejectTransfer({ url }) {
  throw new Error(`No response is set for url=${url}`);
}

/** In-memory `files` and `images`. A file is `{bytes, sizeBytes, width, height}`. */
export function createMemoryFiles() {
  const fileByName = new Map();
  let createdFileCount = 0;

  function addFile({
    bytes = JPEG_BYTES,
    sizeBytes = 1000,
    width = 3000,
    height = 4000,
  } = {}) {
    createdFileCount += 1;
    const fileName = `file-${createdFileCount}`;
    fileByName.set(fileName, { bytes, sizeBytes, width, height });
    return fileName;
  }

  function getFile(fileName) {
    if (!fileByName.has(fileName)) {
      throw new Error(`fileName=${fileName} does not exist`);
    }
    return fileByName.get(fileName);
  }

  function addEditedImage(sourceFileName, getSize) {
    const size = getSize(getFile(sourceFileName));
    return { fileName: addFile(size), ...size };
  }

  const files = {
    listFileNames: async () => [...fileByName.keys()],
    getFileSize: async fileName => getFile(fileName).sizeBytes,
    readFirstBytes: async (fileName, byteCount) =>
      Uint8Array.from(getFile(fileName).bytes.slice(0, byteCount)),
    async removeFile(fileName) {
      fileByName.delete(fileName);
    },
    removeAllFiles: async () => fileByName.clear(),
    uploadFiles: rejectTransfer,
    downloadFile: rejectTransfer,
  };

  const images = {
    async getImageSize(fileName) {
      const { width, height } = getFile(fileName);
      return { width, height };
    },
    convertToJpeg: async (fileName, options) =>
      addEditedImage(fileName, size =>
        limitImageSize(size, options?.maxDimension),
      ),
    cropImage: async (fileName, rectangle, options) =>
      addEditedImage(fileName, () =>
        limitImageSize(rectangle, options?.maxDimension),
      ),
    rotateImage: async (fileName, degrees) =>
      addEditedImage(fileName, ({ width, height }) =>
        degrees === 180 ? { width, height } : { width: height, height: width },
      ),
  };

  return { files, images, addFile };
}
