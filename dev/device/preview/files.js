import axios from 'axios';
import { postForm } from '../../../src/device/postForm';
import { createBlobDirectory } from './blobDirectory';

const directory = createBlobDirectory('files');

export async function storeBlob(blob) {
  const fileName = crypto.randomUUID();
  await directory.writeBlob(fileName, blob);
  return fileName;
}

export async function readBlob(fileName) {
  const blob = await directory.readBlob(fileName);
  if (!blob) {
    throw new Error(`fileName=${fileName} does not exist`);
  }
  return blob;
}

async function uploadFiles({ fields, parts, ...request }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  for (const { fieldName, fileName, mimeType } of parts) {
    const blob = await readBlob(fileName);
    form.append(fieldName, new File([blob], fileName, { type: mimeType }));
  }
  return postForm(form, request);
}

async function downloadFile({ url, headers, onProgress, signal }) {
  const { status, data } = await axios.get(url, {
    headers,
    signal,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded, total = 0 }) =>
      onProgress?.({ loadedBytes: loaded, totalBytes: total }),
  });
  return status === 200
    ? { status, fileName: await storeBlob(data), body: '' }
    : { status, fileName: null, body: await data.text() };
}

/** @type {import('../../../src/device/types').Files} */
export const files = {
  listFileNames: directory.listNames,
  getFileSize: async fileName => (await readBlob(fileName)).size,
  async readFirstBytes(fileName, byteCount) {
    const blob = await readBlob(fileName);
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },
  removeFile: directory.removeBlob,
  async removeAllFiles() {
    await Promise.all((await directory.listNames()).map(directory.removeBlob));
  },
  uploadFiles,
  downloadFile,
};
